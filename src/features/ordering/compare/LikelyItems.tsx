import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Pill, Pills } from '@/components/ui/Pill';
import { useOnline } from '@/hooks/useOnline';
import { useRead } from '@/hooks/useRead';
import type { Offer } from '@contracts/marketplace';
import { likelyItems, type Outlook } from '@contracts/restock';

import { useLinking } from './useLinking';
import { ChooseItemSheet } from '../marketplace/ChooseItemSheet';
import { OfferTitle } from '../marketplace/OfferTitle';
import { PriceLine } from '../marketplace/PriceLine';
import { sameFigure, termsOf } from '../paste-list/terms';

const figuresOf = ({ name, strength }: Pick<Offer, 'name' | 'strength'>) =>
  termsOf(`${name} ${strength}`).figures;

function Likeness({ product, item }: { product: Outlook; item: Offer & { same_code: boolean } }) {
  const listed = figuresOf(item);
  const differs = figuresOf(product).some((own) => !listed.some((figure) => sameFigure(own, figure)));
  if (!item.same_code && !differs) return null;
  return (
    <Pills>
      {item.same_code && <Pill tone="accent" icon="checkmark" label={t`Same barcode or reg. no.`} />}
      {differs && <Pill tone="warning" label={t`Check the strength`} />}
    </Pills>
  );
}

/** The `maxCount` likeliest items for a product, each a tap from being linked, and a search for any other. */
export function LikelyItems({ product, maxCount }: { product: Outlook; maxCount: number }) {
  const { data: items = [], error, isLoading } = useRead(likelyItems, { product_id: product.id });
  const { link, pendingId, feedback } = useLinking(product);
  const [searching, setSearching] = useState(false);
  const blocked = !useOnline() || pendingId !== undefined;

  return (
    <>
      {items.slice(0, maxCount).map((item) => {
        const { id, name } = item;
        return (
          <View key={id} className="gap-1 rounded-inset bg-inset p-3">
            <View className="gap-0.5">
              <OfferTitle offer={item} withRegistration withSupplier />
            </View>
            <Likeness product={product} item={item} />
            <PriceLine offer={item}>
              <Button
                small
                look="white"
                icon="link-outline"
                label={t`Link`}
                spokenLabel={t`Link ${name}`}
                busy={pendingId === id}
                disabled={blocked}
                onPress={() => link(item)}
              />
            </PriceLine>
          </View>
        );
      })}
      <ErrorNotice error={error} />
      {feedback}
      <Button
        small
        look="secondary"
        icon="search-outline"
        label={t`Find an item to link`}
        busy={isLoading}
        disabled={blocked}
        onPress={() => setSearching(true)}
      />
      {searching && (
        <ChooseItemSheet
          subtitle={product.name}
          options={items}
          onClose={() => setSearching(false)}
          onChoose={(offer) => {
            setSearching(false);
            link(offer);
          }}
        />
      )}
    </>
  );
}
