import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countItems } from '@/components/orders/orderWords';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { formatMoney, formatQty } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import type { Offer } from '@contracts/marketplace';

import { mergeSelections, calculateSelectionTotal, type OfferSelection } from './cart';
import { setCartQuantities, useCartQty } from './store';
import { openComparison } from '../compare/navigation';
import { OfferTitle } from '../marketplace/OfferTitle';
import { PriceLine } from '../marketplace/PriceLine';

// What a pasted list or a past order would put in the cart, for her to review first.

interface Props extends OfferSelection {
  onQty: (qty: number) => void;
  withSupplier?: boolean;
  /** Notices about the line, shown while it can be ordered. */
  children?: ReactNode;
}

export function ProposedLine({ offer, qty, onQty, withSupplier, children }: Props) {
  const cartQty = useCartQty(offer.id);
  const inCart = formatQty(cartQty, offer.unit);
  const compareOffers = () => openComparison({ item: offer.id, qty });
  return (
    <View className="gap-2.5">
      <Touch onPress={compareOffers} className="min-h-11 gap-0.5">
        <OfferTitle offer={offer} withSupplier={withSupplier} />
      </Touch>
      {offer.in_stock ? (
        <>
          <PriceLine offer={offer}>
            <Stepper name={offer.name} unit={offer.unit} value={qty} onChange={onQty} />
          </PriceLine>
          {children}
          {cartQty > 0 && qty > 0 && (
            <Text variant="detail">{t`Replaces the ${inCart} already in the cart`}</Text>
          )}
        </>
      ) : (
        <Notice
          tone="danger"
          message={t`Out of stock`}
          action={{ label: t`Compare`, onPress: compareOffers }}
        />
      )}
    </View>
  );
}

export function RaisedToMinimum({ offer, requestedQty }: { offer: Offer; requestedQty: number }) {
  const minimum = formatQty(offer.min_order_qty, offer.unit);
  return requestedQty < offer.min_order_qty ? (
    <Notice message={t`Raised to the minimum order of ${minimum}`} />
  ) : null;
}

interface AddProps {
  proposed: readonly OfferSelection[];
  label?: string;
  busy?: boolean;
  onAdded?: () => void;
}

/** The main button: puts the lines that are in stock and above zero in the carts, and opens them. */
export function AddProposed({ proposed, label, busy, onAdded }: AddProps) {
  const selections = mergeSelections(proposed.filter(({ offer, qty }) => offer.in_stock && qty > 0));
  const items = countItems(selections.length);
  const add = () => {
    haptics.tap();
    setCartQuantities(selections);
    onAdded?.();
    router.replace('/cart');
  };
  return (
    <Button
      label={label ?? t`Add ${items}`}
      busy={busy}
      value={formatMoney(calculateSelectionTotal(selections))}
      disabled={selections.length === 0}
      onPress={add}
    />
  );
}
