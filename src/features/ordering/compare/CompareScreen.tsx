import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/Empty';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/useRead';
import { dotted, formatDay, formatMoney } from '@/lib/format';
import { positiveQuantity } from '@contracts/fields';
import { compareOffers, type Comparison } from '@contracts/restock';

import { ComparedCard } from './ComparedCard';
import { LinksCard } from './LinksCard';
import { CartAction, RestockAction } from './OfferActions';
import { CartShortcut } from '../cart/CartShortcut';
import { useCartQty } from '../cart/store';
import { BrowseSuppliersButton } from '../marketplace/BrowseSuppliersButton';
import { describeOutlook } from '../restock/Reason';
import { useRestock } from '../restock/store';

type Params = Partial<Record<'product' | 'suggested' | 'item' | 'qty', string>>;

function Subject({ name, unit, product, last_paid }: Comparison) {
  return (
    <Card title={name}>
      <Text variant="detail" className="-mt-2">
        {product
          ? describeOutlook(product)
          : t`Compared with items that have the same barcode or registration number.`}
      </Text>
      {last_paid && (
        <Row
          surface="inset"
          title={t`You last paid`}
          detail={dotted(last_paid.supplier_name, formatDay(last_paid.at))}
          trailing={<Text variant="row" figures>{`${formatMoney(last_paid.unit_price)}/${unit}`}</Text>}
        />
      )}
    </Card>
  );
}

function NoOffers({ product, links }: Comparison) {
  if (product) return links.length ? <Notice message={t`No supplier offers this now`} /> : null;
  return (
    <Empty icon="storefront-outline" title={t`No supplier offers this now`}>
      <BrowseSuppliersButton />
    </Empty>
  );
}

export function CompareScreen() {
  const { product, suggested, item, qty } = useLocalSearchParams<Params>();
  const cover = useRestock((restock) => restock.cover);
  const wanted = positiveQuantity.safeParse(Number(qty)).data;
  const read = useRead(compareOffers, { product_id: product, item_id: item, qty: wanted, cover });
  // Judged once, so that adding the item here doesn't turn its stepper into a line to move.
  const [fromCart] = useState(useCartQty(item ?? '') === wanted);

  return (
    <Screen
      title={t`Compare offers`}
      offlineMessage={t`You're offline. Prices may be out of date, and the cart is kept.`}
      actions={<CartShortcut />}
      onRefresh={read.refetch}
    >
      <Loaded read={read}>
        {(comparison) => (
          <>
            <Subject {...comparison} />
            {comparison.offers.map((compared) => (
              <ComparedCard key={compared.offer.id} compared={compared} comparison={comparison}>
                {suggested && comparison.product ? (
                  <RestockAction {...compared} product={comparison.product} suggested={suggested} />
                ) : (
                  <CartAction {...compared} fromItem={fromCart ? item : undefined} />
                )}
              </ComparedCard>
            ))}
            {comparison.offers.length === 0 && <NoOffers {...comparison} />}
            {comparison.product && <LinksCard product={comparison.product} links={comparison.links} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
