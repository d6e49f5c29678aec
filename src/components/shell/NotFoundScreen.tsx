import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Screen } from '../navigation/Screen';
import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';

export function NotFoundScreen() {
  return (
    <Screen title={t`Not found`}>
      <Empty icon="compass-outline" title={t`This page doesn't exist`}>
        <Button small label={t`Go to Home`} onPress={() => router.replace('/')} />
      </Empty>
    </Screen>
  );
}
