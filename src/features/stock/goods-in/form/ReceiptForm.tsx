import { t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/navigation/Screen';
import { ScanButton } from '@/components/scanner/ScanButton';
import { ScanSearchBox } from '@/components/scanner/ScanSearchBox';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { RowList } from '@/components/ui/RowList';
import { showToast } from '@/store/toast';

import { DeliveryCard } from './DeliveryCard';
import { PostBar } from './PostBar';
import { ReviewSheet } from './ReviewSheet';
import { SourceCard } from './SourceCard';
import { useAdding } from './useAdding';
import { useHeadForm } from './useHeadForm';
import { useLineList } from './useLineList';
import { usePosting } from './usePosting';
import type { DraftStore } from '../draft/store';
import { LineCard } from '../line/LineCard';
import { LineSheet, type OpenLineSheet } from '../line/LineSheet';

const FEWEST_TO_SEARCH = 4;

interface Props {
  draft: DraftStore;
  subtitle?: string;
}

function OpenForm({ draft, subtitle }: Props) {
  const isOrder = draft.getState().order_id !== undefined;
  const lineCount = useStore(draft, ({ lines }) => lines.length);
  const list = useRef<FlashListRef<string>>(null);
  const { keys, query, setQuery, reveal, moveOn } = useLineList(draft, list);
  const head = useHeadForm(draft);
  const adding = useAdding(draft, reveal);
  const posting = usePosting(draft, reveal);
  const [sheet, setSheet] = useState<OpenLineSheet>();

  const post = () => head.handleSubmit(posting.submit, () => list.current?.scrollToTop())();
  const startOver = () => {
    const before = draft.getState();
    draft.startOver();
    showToast(t`Draft discarded`, () => draft.setState(before));
  };

  return (
    <Screen
      title={t`Goods In`}
      subtitle={subtitle}
      actions={<ScanButton onScan={adding.scanner.onScan} />}
      scroll={false}
      footer={
        lineCount > 0 && (
          <PostBar
            draft={draft}
            busy={posting.isPending}
            error={!posting.refusedKey && posting.error}
            onPost={post}
          />
        )
      }
    >
      <RowList
        ref={list}
        rows={keys}
        keyOf={(key) => key}
        header={
          <>
            {isOrder ? <DeliveryCard draft={draft} control={head.control} /> : <SourceCard form={head} />}
            {(lineCount >= FEWEST_TO_SEARCH || query !== '') && (
              <ScanSearchBox
                scanner={adding.scanner}
                trailing={null}
                value={query}
                onChangeText={setQuery}
                placeholder={t`Find a line`}
              />
            )}
          </>
        }
        renderRow={(key) => (
          <LineCard
            draft={draft}
            lineKey={key}
            refusal={key === posting.refusedKey && posting.error}
            onOpen={setSheet}
            onDone={moveOn}
          />
        )}
        empty={
          lineCount ? (
            <Empty icon="search-outline" title={t`No line matches`} />
          ) : (
            <>
              <Button icon="add" label={t`Add a product`} onPress={adding.pick} />
              <Empty
                icon="cube-outline"
                title={t`What has arrived?`}
                message={t`Scan a pack, or search by name.`}
              />
            </>
          )
        }
        footer={
          lineCount > 0 && (
            <>
              <Button
                small
                look="white"
                icon={isOrder ? 'gift-outline' : 'add'}
                label={isOrder ? t`Add another product, free` : t`Add a product`}
                onPress={adding.pick}
              />
              <Button look="link" label={t`Start over`} disabled={posting.isPending} onPress={startOver} />
            </>
          )
        }
      />
      {sheet && <LineSheet draft={draft} open={sheet} onChange={setSheet} />}
      {posting.review && <ReviewSheet {...posting.review} />}
      {adding.sheets}
    </Screen>
  );
}

/** The one form for receiving an order and for goods that came without one. Starting over draws it afresh. */
export function ReceiptForm(props: Props) {
  return <OpenForm key={useStore(props.draft, ({ id }) => id)} {...props} />;
}
