import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';

import { strayFigures } from './judge';
import { choiceOf, type MatchedLine } from './matchList';
import { ReadingNotes } from './ReadingNotes';
import { ProposedLine } from '../cart/ProposedLine';
import { OptionRow } from '../marketplace/OptionRow';

const OPTIONS_SHOWN = 3;

interface Props {
  line: MatchedLine;
  onChange: (line: MatchedLine) => void;
  onSearch: (line: MatchedLine) => void;
}

function Verdict({ line }: { line: MatchedLine }) {
  if (line.chosen) return <Pill tone="success" icon="checkmark" label={t`Matched`} />;
  return line.options.length ? (
    <Pill tone="warning" label={t`Choose one`} />
  ) : (
    <Pill tone="danger" label={t`Not found`} />
  );
}

function Options({ line, onChange }: Omit<Props, 'onSearch'>) {
  const shown = line.options.slice(0, OPTIONS_SHOWN);
  const lacksStrength = shown.length > 0 && shown.every((offer) => strayFigures(line.name, offer).length > 0);
  return (
    <View className="gap-2">
      {lacksStrength && <Notice message={t`None of these has the strength you wrote.`} />}
      {shown.map((offer) => (
        <OptionRow
          key={offer.id}
          offer={offer}
          onPress={() => onChange({ ...line, chosen: choiceOf(line, offer) })}
        />
      ))}
    </View>
  );
}

export const ListLineCard = memo(function ListLineCard({ line, onChange, onSearch }: Props) {
  const { chosen, options } = line;
  const setQty = (qty: number) => chosen && onChange({ ...line, chosen: { ...chosen, qty } });
  return (
    <Card role="group" aria-label={line.text}>
      <View className="flex-row items-center gap-2">
        <Text variant="label" tone="muted" className="flex-1">{`“${line.text}”`}</Text>
        <Verdict line={line} />
      </View>
      {chosen && (
        <ProposedLine {...chosen} onQty={setQty} withSupplier>
          {chosen.qty === choiceOf(line, chosen.offer).qty && (
            <ReadingNotes line={line} offer={chosen.offer} onQty={setQty} />
          )}
        </ProposedLine>
      )}
      {!chosen && options.length > 0 && <Options line={line} onChange={onChange} />}
      <Button
        look="link"
        icon="search-outline"
        label={chosen || options.length ? t`Another item` : t`Search the catalogs`}
        onPress={() => onSearch(line)}
        className="-my-2 self-start"
      />
    </Card>
  );
});
