import { memo } from 'react';
import { View } from 'react-native';

import { describeLot } from '@/components/products/describeLot';
import { describeProduct } from '@/components/products/productWords';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { JudgedCount } from '@contracts/stockChecks';

import type { ShelvedLot } from '../../lots/shelvedLots';
import { formatRecountReason } from '../checkWords';
import { CountFigures } from '../CountFigures';
import type { Count } from '../draft';

interface Props {
  shelved: ShelvedLot;
  count: Count | undefined;
  /** An earlier count of the lot that couldn't be posted. */
  rejectedCount: JudgedCount | undefined;
  onPress: (shelved: ShelvedLot) => void;
}

export const LotToCount = memo(function LotToCount({ shelved, count, rejectedCount, onPress }: Props) {
  const { product, lot } = shelved;
  const about = describeProduct(product);
  return (
    <Touch onPress={() => onPress(shelved)} className="gap-2 rounded-card bg-card p-4">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="row">{product.name}</Text>
          {about ? <Text variant="detail">{about}</Text> : null}
          <Text variant="detail" tone="ink">
            {describeLot(lot)}
          </Text>
        </View>
        <Icon
          name={count ? 'checkmark-circle' : 'ellipse-outline'}
          tone={count ? 'accent' : 'muted'}
          size={26}
        />
      </View>
      <CountFigures system={count?.system ?? lot.qty_on_hand} counted={count?.counted} unit={product.unit} />
      {rejectedCount && !count && (
        <Notice icon="refresh-outline" message={formatRecountReason(rejectedCount, product.unit)} />
      )}
    </Touch>
  );
});
