import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Monogram } from '@/components/ui/Tile';
import { dotted, formatMoney } from '@/lib/format';
import type { Seller } from '@contracts/marketplace';
import type { Suggestion } from '@contracts/restock';

import { type OfferedSuggestion, type PlanRow } from './plan';
import { Reason, UrgencyPill } from './Reason';
import { usePlannedSelections } from './store';
import { SuggestedLine } from './SuggestedLine';
import { calculateSelectionTotal } from '../cart/cart';
import { describeDelivery } from '../cart/cartWords';
import { LikelyItems } from '../compare/LikelyItems';
import { openComparison } from '../compare/navigation';

function SupplierHeader({ seller, suggestions }: { seller: Seller; suggestions: OfferedSuggestion[] }) {
  const total = calculateSelectionTotal(usePlannedSelections(suggestions));
  return (
    <View className="-mb-3 rounded-t-card bg-card px-4 pb-3 pt-4">
      <Row
        leading={<Monogram name={seller.supplier_name} />}
        title={seller.supplier_name}
        detail={dotted(formatMoney(total), describeDelivery(seller.delivery_days))}
      />
    </View>
  );
}

function UnofferedHeading({ linked }: { linked: boolean }) {
  return (
    <View className="gap-0.5 px-1 pt-2">
      <Text variant="heading" role="heading" aria-level={2}>
        {linked ? t`Not in stock at any supplier` : t`Not linked to a supplier yet`}
      </Text>
      <Text variant="detail">
        {linked
          ? t`They return to the list as soon as a supplier has them.`
          : t`Link each to the right item once, and its best offer is suggested from then on.`}
      </Text>
    </View>
  );
}

const UnofferedCard = memo(function UnofferedCard({ product, need, linked }: Suggestion) {
  return (
    <Card role="group" aria-label={product.name}>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="row" className="shrink">
            {product.name}
          </Text>
          <UrgencyPill product={product} />
        </View>
        <Reason product={product} need={need} />
      </View>
      {linked ? (
        <Button
          small
          look="secondary"
          label={t`Compare`}
          onPress={() => openComparison({ product: product.id })}
        />
      ) : (
        <LikelyItems product={product} maxCount={2} />
      )}
    </Card>
  );
});

export function PlanPiece({ row }: { row: PlanRow }) {
  switch (row.kind) {
    case 'supplier':
      return <SupplierHeader seller={row.seller} suggestions={row.suggestions} />;
    case 'line':
      return <SuggestedLine suggestion={row.suggestion} isLast={row.isLast} />;
    case 'heading':
      return <UnofferedHeading linked={row.linked} />;
    case 'unoffered':
      return <UnofferedCard {...row.suggestion} />;
  }
}
