import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { countItems } from '@/components/orders/orderWords';
import { BarcodeSearchBox } from '@/components/scanner/BarcodeSearchBox';
import { NotLoaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead } from '@/hooks/useRead';
import { dotted, formatPercent } from '@/lib/format';
import { type Seller, shopDetail } from '@contracts/marketplace';

import { OfferResults } from './OfferSearch';
import { CartBar, CartShortcut } from '../cart/CartShortcut';
import { describeDelivery } from '../cart/cartWords';
import { useCarts } from '../cart/store';

function TierBanner({ seller: { tier_name, percent } }: { seller: Seller }) {
  const tier = tier_name ?? '';
  const rate = formatPercent(percent);
  return <Notice tone="deal" icon="ribbon-outline" message={t`${tier} tier: ${rate} off the whole order`} />;
}

/** One supplier's catalog. */
export function ShopScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(shopDetail, { id });
  const shop = read.data;
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());
  const hasCart = useCarts(({ carts }) => carts.some(({ supplier_id }) => supplier_id === id));

  return (
    <Screen
      title={shop?.supplier_name ?? t`Catalog`}
      subtitle={shop && dotted(countItems(shop.item_count), describeDelivery(shop.delivery_days))}
      actions={<CartShortcut />}
      offlineMessage={t`You're offline. Prices may be out of date, and the cart is kept.`}
      footer={hasCart && <CartBar supplierId={id} />}
      scroll={false}
    >
      {read.error && !shop ? (
        <NotLoaded read={read} />
      ) : (
        <>
          <View className="px-5 pb-2">
            <BarcodeSearchBox value={typed} onChangeText={setTyped} placeholder={t`Name, ingredient, code`} />
          </View>
          <OfferResults
            supplierId={id}
            query={query}
            header={shop && shop.percent > 0 && !query && <TierBanner seller={shop} />}
          />
        </>
      )}
    </Screen>
  );
}
