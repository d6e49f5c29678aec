import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';

import { howToFindOthers } from './tierWords';

export function NoTiers({ onAdd }: { onAdd: () => void }) {
  return (
    <Empty
      icon="ribbon-outline"
      tone="deal"
      title={t`No tiers yet`}
      message={t`A tier takes a percent off every order of the pharmacies you give it to. Each sees only its own.`}
    >
      <Button small icon="add" label={t`Create a tier`} onPress={onAdd} />
    </Empty>
  );
}

export function NoCustomers({ searching }: { searching: boolean }) {
  return (
    <Empty
      icon={searching ? 'search-outline' : 'storefront-outline'}
      title={searching ? t`No pharmacy matches` : t`No pharmacies here`}
      message={howToFindOthers()}
    />
  );
}
