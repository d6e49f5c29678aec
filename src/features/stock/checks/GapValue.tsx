import { Text } from '@/components/ui/Text';

import { formatGapValue, gapTone } from './checkWords';

export function GapValue({ value }: { value: number }) {
  return (
    <Text variant="row" tone={gapTone(value)} figures>
      {formatGapValue(value)}
    </Text>
  );
}
