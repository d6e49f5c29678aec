import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineItem } from '@/components/documents/LineItem';
import { describeLot } from '@/components/products/describeLot';
import type { Lot } from '@contracts/stockCopy';

import { formatGapValue, gapTone } from './checkWords';
import { CountFigures, type CountFiguresProps } from './CountFigures';

interface Props extends CountFiguresProps {
  name: string;
  lot: Pick<Lot, 'lot_no' | 'expiry'>;
  /** The gap at cost. */
  value: number;
  /** Shown instead of `value`. */
  pill?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

/** A counted lot with what its gap is worth, before posting or after. */
export function CheckedLine({ name, lot, value, pill, onPress, children, ...figures }: Props) {
  return (
    <LineItem
      name={name}
      pill={pill}
      detail={describeLot(lot)}
      value={pill ? '' : formatGapValue(value)}
      valueTone={gapTone(value)}
      onPress={onPress}
    >
      <View className="gap-2 pt-1">
        <CountFigures {...figures} />
        {children}
      </View>
    </LineItem>
  );
}
