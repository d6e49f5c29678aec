import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { Text } from '../ui/Text';

export function MissingSettingsScreen() {
  return (
    <View className="flex-1 justify-center bg-page p-5">
      <Empty
        icon="settings-outline"
        tone="warning"
        title={t`Senkho has no server yet`}
        message={t`Set your Supabase project's address and publishable key in these two settings, then build the app again.`}
      >
        <Card>
          <Text variant="label" selectable>
            EXPO_PUBLIC_SUPABASE_URL
          </Text>
          <Text variant="label" selectable>
            EXPO_PUBLIC_SUPABASE_ANON_KEY
          </Text>
        </Card>
      </Empty>
    </View>
  );
}
