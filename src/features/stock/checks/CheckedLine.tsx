import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeLot } from '@/components/products/describeLot';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { Lot } from '@contracts/stockCopy';

import { formatGapValue, gapTone } from './checkWords';
import { CountFigures, type CountFiguresProps } from './CountFigures';

interface Props extends CountFiguresProps {
  name: string;
  lot: Pick<Lot, 'lot_no' | 'expiry'>;
  /** The gap at cost. */
  value: number;
  /** Takes the value's place. */
  pill?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

/** A counted lot with what its gap is worth, before posting or after. */
export function CheckedLine({ name, lot, value, pill, onPress, children, ...figures }: Props) {
  return (
    <Touch onPress={onPress} className="gap-2">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="row" className="shrink">
            {name}
          </Text>
          {pill ?? (
            <Text variant="row" tone={gapTone(value)} figures>
              {formatGapValue(value)}
            </Text>
          )}
        </View>
        <Text variant="detail">{describeLot(lot)}</Text>
      </View>
      <CountFigures {...figures} />
      {children}
    </Touch>
  );
}
