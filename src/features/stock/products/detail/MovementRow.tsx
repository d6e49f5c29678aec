import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { describeLot, nameLot } from '@/components/products/describeLot';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useToday } from '@/hooks/useToday';
import { dotted, formatAuthor, formatChange, formatRecent } from '@/lib/format';
import type { Tone } from '@/theme/tokens';
import type { Movement } from '@contracts/products';

const SOURCES: Record<Movement['source'], { icon: IconName; tone: Tone; route?: string }> = {
  goods_in: { icon: 'download-outline', tone: 'accent', route: '/goods-in' },
  goods_out: { icon: 'exit-outline', tone: 'info', route: '/goods-out' },
  stock_check: { icon: 'clipboard-outline', tone: 'transit', route: '/stock-checks' },
  sale: { icon: 'receipt-outline', tone: 'muted', route: '/sales' },
  lot_correction: { icon: 'create-outline', tone: 'warning' },
};

function nameMovement({ source, type, qty }: Movement): string {
  switch (source) {
    case 'goods_in':
      return qty > 0 ? t`Goods In` : t`Goods In voided`;
    case 'goods_out':
      if (type === 'adjust') return t`Loss`;
      return type === 'return' ? t`Return to supplier` : t`Destruction`;
    case 'stock_check':
      return t`Stock check`;
    case 'lot_correction':
      return t`Lot correction`;
    case 'sale':
      if (type === 'adjust') return t`Already in a count`;
      if (qty > 0) return t`Sale voided`;
      return type === 'online' ? t`Online order` : t`Sold`;
  }
}

export function MovementRow({ movement, unit }: { movement: Movement; unit: string }) {
  const today = useToday();
  const { document, qty, at } = movement;
  const { route, ...tile } = SOURCES[movement.source];
  return (
    <Row
      leading={<Tile {...tile} />}
      title={nameMovement(movement)}
      detail={movement.source === 'lot_correction' ? describeLot(movement) : nameLot(movement.lot_no)}
      trailing={
        <>
          <Text variant="heading" tone={qty > 0 ? 'success' : 'ink'} figures>
            {formatChange(qty)}
          </Text>
          <Text variant="detail">{unit}</Text>
        </>
      }
      onPress={route && document ? () => router.push(`${route}/${document.id}`) : undefined}
    >
      <Text variant="detail">
        {dotted(formatRecent(at, today), document && formatAuthor(document.user_name), document?.reason)}
      </Text>
      {document?.number ? (
        <Text variant="label" tone="accent">
          {document.number}
        </Text>
      ) : null}
    </Row>
  );
}
