import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';

import { LineFields } from './LineFields';
import { LineHeading } from './LineHeading';
import { LineNotices } from './LineNotices';
import type { OpenLineSheet } from './LineSheet';
import { LinkStrip } from './LinkStrip';
import { UnitChoice } from './UnitChoice';
import { checkLine } from '../draft/checkLine';
import { withAnotherLot, withSurplusFree } from '../draft/edits';
import { nameLine } from '../draft/line';
import { type DraftStore, useLine } from '../draft/store';

interface Props {
  draft: DraftStore;
  lineKey: string;
  /** The server's refusal, when it concerns this line. */
  refusal: unknown;
  onOpen: (sheet: OpenLineSheet) => void;
  onDone: (key: string) => void;
}

export const LineCard = memo(function LineCard({ draft, lineKey: key, refusal, onOpen, onDone }: Props) {
  const line = useLine(draft, key);
  const opening = useStore(draft, ({ head }) => head.opening);
  if (!line) return null;
  const { item, product, pack, folded } = line;

  return (
    <Card role="group" aria-label={nameLine(line)}>
      <LineHeading
        line={line}
        isReady={checkLine(line, opening).isReady}
        onPress={() => draft.patch(key, { folded: !folded })}
      />
      {!folded && (
        <>
          <LinkStrip line={line} onPress={() => onOpen({ kind: 'link', key })} />
          {!item && product && pack && (
            <UnitChoice
              product={product}
              pack={pack}
              onChange={(chosen) => draft.revise(key, (now) => ({ ...now, pack: chosen }))}
            />
          )}
          <LineFields
            key={`${line.revision} ${opening}`}
            {...{ draft, line, opening }}
            onDone={() => onDone(key)}
          />
        </>
      )}
      <LineNotices line={line} onTakeFree={() => draft.revise(key, withSurplusFree)} />
      <ErrorNotice error={refusal} />
      {!folded && (
        <View className="-my-1.5 flex-row items-center justify-between">
          <Button
            look="link"
            icon="add-circle-outline"
            label={t`Add another lot`}
            onPress={() => draft.revise(key, (now) => ({ ...withAnotherLot(now), wantsFocus: true }))}
          />
          <RoundButton
            icon="ellipsis-horizontal"
            label={t`More for this line`}
            onPress={() => onOpen({ kind: 'options', key })}
          />
        </View>
      )}
    </Card>
  );
});
