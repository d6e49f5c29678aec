import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatChange, formatNumber } from '@/lib/format';
import type { ColorName } from '@/theme/tokens';

import { gapTone, LEFT_BLANK } from './checkWords';

interface FigureProps {
  label: string;
  value: string | false;
  unit?: string;
  tone?: ColorName;
}

function Figure({ label, value, unit, tone }: FigureProps) {
  return (
    <View className={unit ? 'flex-[7]' : 'flex-[6] items-end'}>
      <Text variant="detail">{label}</Text>
      <Text variant="row" tone={value ? tone : 'muted'} figures maxFontSizeMultiplier={1.15}>
        {value || LEFT_BLANK}
        {value && unit ? <Text variant="detail"> {unit}</Text> : null}
      </Text>
    </View>
  );
}

export interface CountFiguresProps {
  system: number;
  /** Undefined while the lot is blank. */
  counted: number | undefined;
  unit: string;
}

/** System, counted and gap, side by side. */
export function CountFigures({ system, counted, unit }: CountFiguresProps) {
  const isCounted = counted !== undefined;
  const gap = (counted ?? system) - system;
  return (
    <View className="flex-row">
      <Figure label={t`System`} value={formatNumber(system)} unit={unit} />
      <Figure label={t`Counted`} value={isCounted && formatNumber(counted)} unit={unit} />
      <Figure label={t`Gap`} value={isCounted && formatChange(gap)} tone={gapTone(gap)} />
    </View>
  );
}
