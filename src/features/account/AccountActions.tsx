import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Tile } from '@/components/ui/Tile';
import { useWaitingCount } from '@/store/queue';
import { signOut } from '@/store/session';

export function AccountActions() {
  const waiting = useWaitingCount();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Card>
      <Rows>
        <Row
          leading={<Tile icon="log-out-outline" tone="muted" />}
          title={t`Sign out`}
          onPress={() => (waiting ? setIsConfirmingSignOut(true) : signOut())}
        />
        <Row
          leading={<Tile icon="trash-outline" tone="danger" />}
          title={t`Request data deletion`}
          onPress={() => router.push('/delete-data')}
        />
      </Rows>
      {isConfirmingSignOut && (
        <ConfirmSheet
          danger
          title={plural(waiting, { one: '# item has not been sent', other: '# items have not been sent' })}
          message={t`Your queued sales and stock checks stay on this phone, and are sent only when you sign in here again.`}
          confirmLabel={t`Sign out anyway`}
          onConfirm={signOut}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Card>
  );
}
