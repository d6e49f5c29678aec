import { plural, t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Divider } from '@/components/ui/Rows';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { formatQty } from '@/lib/format';
import { fold } from '@rules/text';

import { getPlannedQty, type OfferedSuggestion } from './plan';
import { Reason, UrgencyPill } from './Reason';
import { editLine, useRestock } from './store';
import { useCarts } from '../cart/store';
import { openComparison } from '../compare/navigation';
import { OfferTitle } from '../marketplace/OfferTitle';
import { PriceLine } from '../marketplace/PriceLine';

/** What the carts already hold of a line's product: "3 hộp (Dược Sông Mây)". */
const useAlreadyInCart = (itemIds: readonly string[]) =>
  useCarts(({ carts }) =>
    carts
      .flatMap(({ lines, supplier_name }) =>
        lines
          .filter(({ id }) => itemIds.includes(id))
          .map(({ qty, unit }) => `${formatQty(qty, unit)} (${supplier_name})`),
      )
      .join(', '),
  );

function SkippedLine({ product, buy }: OfferedSuggestion) {
  const { name } = buy.offer;
  const inCart = useAlreadyInCart(buy.item_ids);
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

function CompareOffersLink({ product, buy }: OfferedSuggestion) {
  const { id, name } = buy.offer;
  const offerCount = buy.item_ids.length;
  return (
    <Touch
      aria-label={t`Other offers: ${name}`}
      onPress={() => openComparison({ product: product.id, suggested: id })}
      className="min-h-11 justify-center"
    >
      <Pill
        tone="accent"
        icon="swap-horizontal"
        label={plural(offerCount, { one: '# offer', other: '# offers' })}
      />
    </Touch>
  );
}

function ActiveLine({ suggestion, qty }: { suggestion: OfferedSuggestion; qty: number }) {
  const { product, need, buy } = suggestion;
  const { offer } = buy;
  const { name, unit, min_order_qty } = offer;
  const ownName = product.name;
  const inCart = useAlreadyInCart(buy.item_ids);
  return (
    <View className="gap-1.5 pt-3">
      <View className="gap-0.5">
        <View className="flex-row items-start">
          <View className="flex-1 gap-0.5">
            <OfferTitle offer={offer} />
          </View>
          <Touch
            aria-label={t`Skip ${name}`}
            onPress={() => editLine(product, { skipped: true })}
            className="-mr-3 -mt-3 h-11 w-11 items-center justify-center"
          >
            <Icon name="close" tone="muted" />
          </Touch>
        </View>
        {fold(ownName) !== fold(name) && <Text variant="detail">{t`Your product: ${ownName}`}</Text>}
      </View>
      <View className="-my-2 flex-row flex-wrap items-center gap-x-1.5">
        <View className="py-2">
          <UrgencyPill product={product} />
        </View>
        <CompareOffersLink {...suggestion} />
      </View>
      <Reason product={product} need={need} />
      <PriceLine offer={offer}>
        <Stepper
          name={name}
          unit={unit}
          value={qty}
          min={min_order_qty}
          onChange={(newQty) => editLine(product, { qty: newQty })}
        />
      </PriceLine>
      {inCart ? <Text variant="detail">{t`Replaces the ${inCart} already in the cart`}</Text> : null}
    </View>
  );
}

interface Props {
  suggestion: OfferedSuggestion;
  isLast: boolean;
}

export const SuggestedLine = memo(function SuggestedLine({ suggestion, isLast }: Props) {
  const qty = useRestock(({ edits }) => getPlannedQty(suggestion, edits));
  return (
    <View
      role="group"
      aria-label={suggestion.product.name}
      // Takes back the list's gap between rows, so that a supplier's lines join into one card.
      className={`bg-card px-4 ${isLast ? 'rounded-b-card pb-4' : '-mb-3 pb-3'}`}
    >
      <Divider />
      {qty > 0 ? <ActiveLine suggestion={suggestion} qty={qty} /> : <SkippedLine {...suggestion} />}
    </View>
  );
});
