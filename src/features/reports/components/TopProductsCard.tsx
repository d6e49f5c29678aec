import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { describeProduct } from '@/components/products/productWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Totals';
import { Touch } from '@/components/ui/Touch';
import { dotted, formatMoney, formatQty } from '@/lib/format';
import type { Report } from '@contracts/reports';

import { MoneyRow } from './MoneyRow';
import { otherProductsRevenue, percentage } from '../figures';

const SHOWN_AT_FIRST = 5;

export function TopProductsCard({ report }: { report: Report }) {
  const [expanded, setExpanded] = useState(false);
  const products = expanded ? report.products : report.products.slice(0, SHOWN_AT_FIRST);
  const best = products[0]?.revenue ?? 0;
  const others = otherProductsRevenue({ ...report, products });

  return (
    <Card
      role="group"
      aria-label={t`Top products`}
      title={t`Top products`}
      action={
        report.products.length > SHOWN_AT_FIRST && (
          <Button
            look="link"
            label={expanded ? t`Show fewer` : t`Show more`}
            onPress={() => setExpanded(!expanded)}
            className="-my-3"
          />
        )
      }
    >
      {products.map((product) => (
        <Touch key={product.id} onPress={() => router.push(`/products/${product.id}`)} className="gap-1">
          <MoneyRow
            title={product.name}
            detail={dotted(formatQty(product.qty, product.unit), describeProduct(product))}
            amount={product.revenue}
          />
          <View className="h-1.5 rounded-full bg-inset">
            <View
              className="h-full rounded-full bg-accent"
              style={{ width: `${percentage(product.revenue, best) ?? 0}%` }}
            />
          </View>
        </Touch>
      ))}
      {others > 0 && <Fact label={t`All other products`} value={formatMoney(others)} />}
    </Card>
  );
}
