import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { formatPercent } from '@/lib/format';
import type { Tier } from '@contracts/catalog';

import type { TierFilter } from './queries';
import { countPharmacies } from './tierWords';

interface Props {
  tiers: Tier[];
  filter: TierFilter;
  onFilter: (filter: TierFilter) => void;
  onEdit: (tier: Tier) => void;
}

/** The tiers, then the chips that narrow the pharmacies below to one of them. */
export function TierOverview({ tiers, filter, onFilter, onEdit }: Props) {
  return (
    <>
      <Card>
        <Rows>
          {tiers.map((tier) => (
            <Row
              key={tier.id}
              leading={<Tile icon="ribbon-outline" tone="deal" />}
              title={tier.name}
              detail={countPharmacies(tier.pharmacy_count)}
              trailing={
                <View className="flex-row items-center gap-1">
                  <Text variant="heading" tone="deal" figures>
                    {formatPercent(tier.percent)}
                  </Text>
                  <Icon name="chevron-forward" tone="muted" size={18} />
                </View>
              }
              onPress={() => onEdit(tier)}
            />
          ))}
        </Rows>
      </Card>
      <Text variant="heading" role="heading" aria-level={2} className="-mb-1 mt-2">
        {t`Pharmacies`}
      </Text>
      <Chips<TierFilter>
        value={filter}
        onChange={onFilter}
        choices={[
          { value: undefined, label: t`All` },
          ...tiers.map(({ id, name, pharmacy_count }) => ({ value: id, label: name, count: pharmacy_count })),
          { value: 'none', label: t`No tier` },
        ]}
      />
    </>
  );
}
