import { t } from '@lingui/core/macro';

import { describeConversion } from '@/components/linking/conversion';
import { Notice } from '@/components/ui/Notice';

import type { Line } from '../draft/line';

/** Asks for an ordered item's product, or shows a link that posting will make. A remembered link needs no words. */
export function LinkStrip({
  line: { item, product, pack, showsErrors },
  onPress,
}: {
  line: Line;
  onPress: () => void;
}) {
  if (!item) return null;
  const asking = { icon: 'link-outline', tone: showsErrors ? 'danger' : 'warning' } as const;
  if (!product) {
    return (
      <Notice {...asking} message={t`Not linked to a product yet`} action={{ label: t`Link`, onPress }} />
    );
  }
  const { name } = product;
  if (!pack) {
    return (
      <Notice
        {...asking}
        message={t`This is your ${name}.`}
        action={{ label: t`Set the conversion`, onPress }}
      />
    );
  }
  if (product.id === item.product_id && pack.size === item.units_per_pack) return null;
  const target = product.id ? name : t`New: ${name}`;
  return (
    <Notice
      icon="link-outline"
      tone="accent"
      message={`${target}\n${describeConversion(pack.name, pack.size, product.unit)}`}
      action={{ label: t`Change`, onPress }}
    />
  );
}
