import { t } from '@lingui/core/macro';

import { describeUnit, unitsOf } from '@/components/products/productWords';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';

export function PricesCard({ product }: { product: Product }) {
  return (
    <Card title={t`Sell prices`}>
      <Rows>
        {unitsOf(product).map((unit) => (
          <Row
            key={unit.id ?? product.id}
            title={unit.name}
            detail={describeUnit(unit, product)}
            trailing={
              unit.price === null ? (
                <Pill tone="warning" label={t`No price`} />
              ) : (
                <Text variant="row" figures>
                  {formatMoney(unit.price)}
                </Text>
              )
            }
          />
        ))}
      </Rows>
    </Card>
  );
}
