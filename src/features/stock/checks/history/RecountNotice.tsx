import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Notice } from '@/components/ui/Notice';

export function RecountNotice({ count }: { count: number }) {
  return (
    <Notice
      icon="refresh-outline"
      message={plural(count, {
        one: '# lot came back for a recount',
        other: '# lots came back for a recount',
      })}
      action={{ label: t`Recount`, onPress: () => router.push('/stock-checks/new?show=recount') }}
    />
  );
}
