import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { useWaitingCount } from '@/store/queue';

import { Notice } from '../ui/Notice';

/** Says how much work on this phone has yet to reach the server. Nothing while there is none. */
export function QueueBanner() {
  const count = useWaitingCount();
  if (!count) return null;
  return (
    <Notice
      icon="cloud-upload-outline"
      message={plural(count, { one: '# item waiting to sync', other: '# items waiting to sync' })}
      action={{ label: t`View`, onPress: () => router.push('/queue') }}
    />
  );
}
