import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { countItems } from '@/components/orders/orderWords';
import { BarcodeSearchBox } from '@/components/scanner/BarcodeSearchBox';
import { Card } from '@/components/ui/Card';
import { Empty } from '@/components/ui/Empty';
import { RowList } from '@/components/ui/RowList';
import { useDebounced } from '@/hooks/useDebounced';
import { type ReadState, usePagedRead } from '@/hooks/useRead';
import { listShops, type Shop } from '@contracts/marketplace';

import { OfferResults } from './OfferSearch';
import { QuickWays } from './QuickWays';
import { SellerRow } from './SellerRow';

/** More matches than this mean that the words were not a supplier's name. */
const MOST_NAMED_SHOPS = 2;
const SHORTEST_SHOP_QUERY = 4;

function ShopCard({ shop }: { shop: Shop }) {
  return (
    <Card onPress={() => router.push(`/suppliers/${shop.supplier_id}`)}>
      <SellerRow linked seller={shop} detail={countItems(shop.item_count)} />
    </Card>
  );
}

function SearchEverywhere({ query }: { query: string }) {
  const shops =
    usePagedRead(listShops, { query }, { enabled: query.length >= SHORTEST_SHOP_QUERY }).data ?? [];
  const named = shops.length > 0 && shops.length <= MOST_NAMED_SHOPS;
  return (
    <OfferResults
      query={query}
      header={named && shops.map((shop) => <ShopCard key={shop.supplier_id} shop={shop} />)}
    />
  );
}

/** The suppliers, or what all their catalogs have for the words typed. */
export function Marketplace({ shops }: { shops: ReadState<readonly Shop[]> }) {
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());
  return (
    <>
      <View className={query ? 'px-5 pb-2' : 'px-5 pb-3'}>
        <BarcodeSearchBox value={typed} onChangeText={setTyped} placeholder={t`Search all suppliers`} />
      </View>
      {query ? (
        <SearchEverywhere query={query} />
      ) : (
        <RowList
          rows={shops.data}
          read={shops}
          keyOf={({ supplier_id }) => supplier_id}
          renderRow={(shop) => <ShopCard shop={shop} />}
          header={Boolean(shops.data?.length) && <QuickWays />}
          empty={
            <Empty
              icon="storefront-outline"
              title={t`No suppliers yet.`}
              message={t`Ask your wholesalers to register with Senkho. They show here once approved.`}
            />
          }
        />
      )}
    </>
  );
}
