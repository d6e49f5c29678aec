import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { NotLoaded } from '@/components/ui/Loaded';
import type { ReadState } from '@/hooks/useRead';

/** Stands in for a product's screen while the phone doesn't have the product. */
export function MissingProductScreen({ read }: { read: ReadState<unknown> }) {
  return (
    <Screen title={t`Product`}>
      {read.data === null && !read.isPaused && !read.error ? (
        <Empty icon="cube-outline" title={t`This product isn't here`} message={t`It may have been deleted.`}>
          <Button small label={t`See all products`} onPress={() => router.dismissTo('/stock')} />
        </Empty>
      ) : (
        <NotLoaded read={read} />
      )}
    </Screen>
  );
}
