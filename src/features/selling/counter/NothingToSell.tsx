import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';

export function NothingToSell({ hasProducts }: { hasProducts: boolean }) {
  return (
    <Empty
      icon="cube-outline"
      title={t`Nothing to sell yet`}
      message={
        hasProducts
          ? t`A product needs a price and unexpired stock.`
          : t`Add your first product or receive goods.`
      }
    >
      <Button small label={t`Go to Stock`} onPress={() => router.navigate('/stock')} />
    </Empty>
  );
}
