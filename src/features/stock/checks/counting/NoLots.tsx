import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';

/** With `onShowAll`, it is a search or a filter that has left nothing. */
export function NoLots({ onShowAll }: { onShowAll?: () => void }) {
  if (onShowAll) {
    return (
      <Empty icon="search-outline" title={t`No lot matches`}>
        <Button small look="white" label={t`See all lots`} onPress={onShowAll} />
      </Empty>
    );
  }
  return (
    <Empty
      icon="clipboard-outline"
      title={t`No lots to count`}
      message={t`Lots are created when you receive goods.`}
    >
      <Button small label={t`Receive goods`} onPress={() => router.push('/goods-in/new')} />
    </Empty>
  );
}
