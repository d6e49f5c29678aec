import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pills } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Fact } from '@/components/ui/Totals';
import { useExpiryWindow } from '@/hooks/useExpiryWindow';
import { dotted, formatQty } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';

import { Quantities } from './Quantities';
import { ProductPills } from '../ProductPills';

export function ProductSummary({ product }: { product: Product }) {
  const window = useExpiryWindow();
  const { name, ingredient, strength, maker, reg_no, unit, min_stock, is_medicine, lots } = product;
  const composition = dotted(ingredient, strength, !is_medicine && t`Not a medicine`);
  const caption = t`Stock, in ${unit}`;
  return (
    <Card>
      <View className="gap-1">
        <Text variant="title" role="heading" aria-level={2}>
          {name}
        </Text>
        <Pills>
          {composition ? (
            <Text variant="detail" className="w-full">
              {composition}
            </Text>
          ) : null}
          <ProductPills product={product} window={window} />
        </Pills>
      </View>
      <View role="group" aria-label={caption} className="gap-2 rounded-inset bg-inset p-3">
        <Text variant="label">{caption}</Text>
        <Quantities large lots={lots} day={window.today} />
      </View>
      {min_stock > 0 && <Fact label={t`Minimum stock`} value={formatQty(min_stock, unit)} />}
      {maker ? <Fact label={t`Maker`} value={maker} /> : null}
      {reg_no ? <Fact label={t`Registration number`} value={reg_no} /> : null}
    </Card>
  );
}
