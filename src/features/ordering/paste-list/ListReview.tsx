import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Empty } from '@/components/ui/Empty';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';

import { ListLineCard } from './ListLineCard';
import { choiceOf, type MatchedLine } from './matchList';
import { AddProposed } from '../cart/ProposedLine';
import { ChooseItemSheet } from '../marketplace/ChooseItemSheet';

interface Props {
  matched: readonly MatchedLine[];
  onEdit: () => void;
  /** Called with the lines that no item was added for, apart from those she set to zero. */
  onAdded: (left: MatchedLine[]) => void;
}

const isOpen = ({ chosen }: MatchedLine) => !chosen?.offer.in_stock;

export function ListReview({ matched, onEdit, onAdded }: Props) {
  const [lines, setLines] = useState(matched);
  const [onlyOpen, setOnlyOpen] = useState(false);
  const [searching, setSearching] = useState<MatchedLine>();
  const change = useCallback(
    (changed: MatchedLine) =>
      setLines((all) => all.map((line) => (line.place === changed.place ? changed : line))),
    [],
  );
  const open = lines.filter(isOpen);

  return (
    <Screen
      title={t`Review the list`}
      actions={<RoundButton icon="create-outline" label={t`Edit the list`} onPress={onEdit} />}
      pinned={
        <Chips
          value={onlyOpen}
          onChange={setOnlyOpen}
          choices={[
            { value: false, label: t`All`, count: lines.length },
            { value: true, label: t`Need a choice`, count: open.length },
          ]}
        />
      }
      footer={
        <AddProposed proposed={lines.flatMap(({ chosen }) => chosen ?? [])} onAdded={() => onAdded(open)} />
      }
      scroll={false}
    >
      <RowList
        key={String(onlyOpen)}
        rows={onlyOpen ? open : lines}
        keyOf={({ place }) => String(place)}
        renderRow={(line) => <ListLineCard line={line} onChange={change} onSearch={setSearching} />}
        empty={
          <Empty icon="checkmark-done-outline" title={t`Every line has its item`}>
            <Button small look="white" label={t`Show all`} onPress={() => setOnlyOpen(false)} />
          </Empty>
        }
      />
      {searching && (
        <ChooseItemSheet
          subtitle={searching.text}
          options={searching.options}
          onClose={() => setSearching(undefined)}
          onChoose={(offer) => {
            change({ ...searching, chosen: choiceOf(searching, offer) });
            setSearching(undefined);
          }}
        />
      )}
    </Screen>
  );
}
