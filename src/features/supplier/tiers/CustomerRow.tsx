import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { TierPill } from '@/components/orders/TierPill';
import { Pill, Pills } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Monogram } from '@/components/ui/Tile';
import { dotted } from '@/lib/format';
import type { Customer, Tier } from '@contracts/catalog';

interface Props {
  customer: Customer;
  tiers: Tier[];
  onPress: () => void;
}

export function CustomerRow({ customer, tiers, onPress }: Props) {
  const { name, license_no, district, province, order_count: count } = customer;
  const tier = tiers.find(({ id }) => id === customer.tier_id);
  return (
    <Row
      surface="card"
      leading={<Monogram name={name} />}
      title={name}
      detail={`${district}, ${province}`}
      onPress={onPress}
    >
      <Text variant="detail">
        {dotted(license_no, count > 0 && plural(count, { one: '# order', other: '# orders' }))}
      </Text>
      <View className="pt-1">
        <Pills>
          {tier ? <TierPill name={tier.name} percent={tier.percent} /> : <Pill label={t`No tier`} />}
        </Pills>
      </View>
    </Row>
  );
}
