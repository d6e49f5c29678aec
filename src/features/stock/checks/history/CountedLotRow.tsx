import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { CountedLot } from '@contracts/stockChecks';

import { DocumentLineRow } from '../../documents/DocumentLineRow';
import { whyRecount } from '../checkWords';
import { CountFigures } from '../CountFigures';
import { GapValue } from '../GapValue';

function Outcome({ line: { result, counted, system_qty, value } }: { line: CountedLot }) {
  if (result !== 'posted')
    return <Pill tone={result === 'recount' ? 'warning' : 'muted'} label={t`Not posted`} />;
  return counted === system_qty ? <Pill tone="success" label={t`No gap`} /> : <GapValue value={value} />;
}

export function CountedLotRow({ line }: { line: CountedLot }) {
  return (
    <View className="gap-2">
      <DocumentLineRow line={line} trailing={<Outcome line={line} />} />
      <CountFigures system={line.system_qty} counted={line.counted} unit={line.unit} />
      {line.result === 'superseded' && <Text variant="detail">{t`A later count of this lot stands.`}</Text>}
      {line.result === 'recount' && (
        <Text variant="detail" tone="warning">
          {whyRecount(line, line.unit)}
        </Text>
      )}
    </View>
  );
}
