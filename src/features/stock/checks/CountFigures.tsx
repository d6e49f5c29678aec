import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatChange, formatQty } from '@/lib/format';
import type { ColorName } from '@/theme/tokens';

import { gapTone } from './checkWords';

const BLANK = '–';

function Figure({ label, value, tone }: { label: string; value: string | false; tone?: ColorName }) {
  return (
    <View className="min-w-[28%] max-w-full">
      <Text variant="detail">{label}</Text>
      <Text variant="row" tone={value ? tone : 'muted'} figures>
        {value || BLANK}
      </Text>
    </View>
  );
}

interface Props {
  system: number;
  /** Undefined while the lot is blank. */
  counted: number | undefined;
  unit: string;
}

/** System, counted and gap, side by side. */
export function CountFigures({ system, counted, unit }: Props) {
  const isCounted = counted !== undefined;
  const gap = (counted ?? system) - system;
  return (
    <View className="flex-row flex-wrap gap-x-4">
      <Figure label={t`System`} value={formatQty(system, unit)} />
      <Figure label={t`Counted`} value={isCounted && formatQty(counted, unit)} />
      <Figure label={t`Gap`} value={isCounted && formatChange(gap)} tone={gapTone(gap)} />
    </View>
  );
}
