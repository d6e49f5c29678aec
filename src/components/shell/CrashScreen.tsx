import { t } from '@lingui/core/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 justify-center bg-page p-5">
      <Empty
        icon="bandage-outline"
        tone="danger"
        title={t`Something went wrong`}
        message={t`Your carts, drafts and queued sales are still on this phone.`}
      >
        <Button label={t`Try again`} onPress={retry} />
      </Empty>
    </View>
  );
}
