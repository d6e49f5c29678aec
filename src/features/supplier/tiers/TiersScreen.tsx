import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import type { Customer, Tier } from '@contracts/catalog';

import { AssignSheet } from './AssignSheet';
import { CustomerRow } from './CustomerRow';
import { NoCustomers, NoTiers } from './EmptyStates';
import { useTierBook } from './queries';
import { TierOverview } from './TierOverview';
import { TierSheet } from './TierSheet';
import { howToFindOthers } from './tierWords';

export function TiersScreen() {
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<Tier | 'new' | null>(null);
  const [assigning, setAssigning] = useState<Customer | null>(null);
  const query = useDebounced(typed.trim());
  const { read, tiers, filter, setFilter } = useTierBook(query);
  const customers = read.data;
  const hasTiers = tiers.length > 0;
  const addTier = () => setEditing('new');

  return (
    <Screen
      kind="tab"
      scroll={false}
      title={t`Tiers`}
      subtitle={t`Discounts for your pharmacies`}
      offlineMessage={t`You're offline. Changes need a connection.`}
      actions={<RoundButton icon="add" label={t`New tier`} onPress={addTier} />}
      pinned={
        hasTiers && (
          <SearchBox value={typed} onChangeText={setTyped} placeholder={t`Name or licence number`} />
        )
      }
    >
      <RowList
        rows={customers && (hasTiers ? customers : [])}
        read={read}
        keyOf={({ id }) => id}
        renderRow={(customer) => (
          <CustomerRow customer={customer} tiers={tiers} onPress={() => setAssigning(customer)} />
        )}
        header={
          hasTiers &&
          !query && <TierOverview tiers={tiers} filter={filter} onFilter={setFilter} onEdit={setEditing} />
        }
        footer={
          hasTiers && customers?.length ? (
            <Text variant="detail" className="text-center">
              {howToFindOthers()}
            </Text>
          ) : null
        }
        empty={hasTiers ? <NoCustomers searching={query !== ''} /> : <NoTiers onAdd={addTier} />}
      />
      {editing && (
        <TierSheet tier={editing === 'new' ? undefined : editing} onClose={() => setEditing(null)} />
      )}
      {assigning && <AssignSheet customer={assigning} tiers={tiers} onClose={() => setAssigning(null)} />}
    </Screen>
  );
}
