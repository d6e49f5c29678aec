import { formatNumber } from '@/lib/format';

import { Text } from '../ui/Text';

/** A bold quantity with its unit in small. */
export function StockFigure({ qty, unit }: { qty: number; unit: string }) {
  return (
    <Text variant="heading" figures className="text-right">
      {formatNumber(qty)} <Text variant="detail">{unit}</Text>
    </Text>
  );
}
