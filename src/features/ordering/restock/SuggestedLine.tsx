import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Divider } from '@/components/ui/Rows';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { formatQty } from '@/lib/format';
import { fold } from '@rules/text';

import type { PlannedLine } from './plan';
import { Reason, UrgencyPill } from './Reason';
import { editLine } from './store';
import { useCarts } from '../cart/store';
import { openComparison } from '../compare/navigation';
import { OfferTitle } from '../marketplace/OfferTitle';
import { PriceLine } from '../marketplace/PriceLine';

/** What the carts already hold of a line's product: "3 hộp (Dược Sông Mây)". */
const useAlreadyInCart = (itemIds: readonly string[] = []) =>
  useCarts(({ carts }) =>
    carts
      .flatMap(({ lines, supplier_name }) =>
        lines
          .filter(({ id }) => itemIds.includes(id))
          .map(({ qty, unit }) => `${formatQty(qty, unit)} (${supplier_name})`),
      )
      .join(', '),
  );

function Skipped({ suggestion: { product, buy }, offer: { name } }: PlannedLine) {
  const inCart = useAlreadyInCart(buy?.item_ids);
  return (
    <View className="pt-3">
      <Row
        title={name}
        detail={inCart ? t`Skipped. The cart still holds ${inCart}.` : t`Skipped for today`}
        trailing={
          <Button
            look="link"
            label={t`Put back`}
            spokenLabel={t`Put back ${name}`}
            onPress={() => editLine(product, {})}
          />
        }
      />
    </View>
  );
}

function ToBuy({ suggestion: { product, need, buy }, offer, qty }: PlannedLine) {
  const { name, unit, min_order_qty } = offer;
  const ownName = product.name;
  const inCart = useAlreadyInCart(buy?.item_ids);
  return (
    <View className="gap-2">
      <View className="-mb-2 -mr-3 flex-row items-center pt-1">
        <View className="flex-1 items-start">
          <UrgencyPill product={product} />
        </View>
        <Touch
          aria-label={t`Other offers: ${name}`}
          onPress={() => openComparison({ product: product.id, suggested: offer.id })}
          className="min-h-11 justify-center pl-2"
        >
          <Text variant="label" tone="accent">{t`Other offers`}</Text>
        </Touch>
        <Touch
          aria-label={t`Skip ${name}`}
          onPress={() => editLine(product, { skipped: true })}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="close" tone="muted" />
        </Touch>
      </View>
      <View className="gap-0.5">
        <OfferTitle offer={offer}>
          {fold(ownName) !== fold(name) && <Text variant="detail">{t`Your product: ${ownName}`}</Text>}
        </OfferTitle>
      </View>
      <Reason product={product} need={need} />
      <PriceLine offer={offer}>
        <Stepper
          name={name}
          unit={unit}
          value={qty}
          min={min_order_qty}
          onChange={(wanted) => editLine(product, { qty: wanted })}
        />
      </PriceLine>
      {inCart ? <Text variant="detail">{t`Replaces the ${inCart} already in the cart`}</Text> : null}
    </View>
  );
}

export const SuggestedLine = memo(function SuggestedLine({ last, ...line }: PlannedLine & { last: boolean }) {
  return (
    <View
      role="group"
      aria-label={line.suggestion.product.name}
      // Takes back the list's gap between rows, so that a supplier's lines join into one card.
      className={`bg-card px-4 ${last ? 'rounded-b-card pb-4' : '-mb-3 pb-3'}`}
    >
      <Divider />
      {line.qty ? <ToBuy {...line} /> : <Skipped {...line} />}
    </View>
  );
});
