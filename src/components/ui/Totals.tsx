import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMoney } from '@/lib/format';
import type { ColorName } from '@/theme/tokens';

import { Divider } from './Rows';
import { Text } from './Text';

const LINE = 'flex-row flex-wrap items-center justify-between gap-x-3';

/** A label at the left and its value at the right. */
export function Fact({ label, value, tone }: { label: string; value: string; tone?: ColorName }) {
  return (
    <View className={LINE}>
      <Text variant="detail" className="shrink">
        {label}
      </Text>
      <Text variant="label" tone={tone} figures className="ml-auto shrink text-right">
        {value}
      </Text>
    </View>
  );
}

export function TotalLine({ label, total }: { label: string; total: number }) {
  return (
    <View className={LINE}>
      <Text variant="row">{label}</Text>
      <Text variant="title" figures className="ml-auto">
        {formatMoney(total)}
      </Text>
    </View>
  );
}

interface TotalsProps {
  label: string;
  total: number;
  children?: ReactNode;
  /** Under the total, for what is no part of the sum. */
  footnote?: ReactNode;
}

/** The grey inset that ends a document: its `Fact`s, then the total. */
export function Totals({ label, total, children, footnote }: TotalsProps) {
  return (
    <View role="group" aria-label={label} className="gap-2 rounded-inset bg-inset p-3.5">
      {children}
      {children ? <Divider /> : null}
      <TotalLine label={label} total={total} />
      {footnote}
    </View>
  );
}
