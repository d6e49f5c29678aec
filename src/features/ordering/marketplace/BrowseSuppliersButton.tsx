import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';

export function BrowseSuppliersButton() {
  return (
    <Button small label={t`Browse suppliers`} onPress={() => router.dismissTo('/orders?segment=suppliers')} />
  );
}
