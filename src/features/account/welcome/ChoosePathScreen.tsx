import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useSession } from '@/store/session';

import { AccountActions } from '../AccountActions';

export function ChoosePathScreen() {
  const { login, deactivated } = useSession();
  return (
    <Screen kind="alone" title={t`Welcome`} subtitle={login?.email}>
      {deactivated && (
        <Notice message={t`Your access to your pharmacy has ended. Its owner can give it back.`} />
      )}
      <Text tone="muted">{t`How will you use Senkho?`}</Text>
      <Row
        surface="card"
        leading={<Tile icon="storefront-outline" />}
        title={t`Create pharmacy`}
        detail={t`I own a pharmacy or a clinic`}
        onPress={() => router.push('/welcome/pharmacy')}
      />
      <Row
        surface="card"
        leading={<Tile icon="people-outline" tone="info" />}
        title={t`Join by invite code`}
        detail={t`My pharmacy already uses Senkho`}
        onPress={() => router.push('/welcome/join')}
      />
      <Row
        surface="card"
        leading={<Tile icon="business-outline" tone="transit" />}
        title={t`Register supplier`}
        detail={t`My company sells to pharmacies`}
        onPress={() => router.push('/welcome/supplier')}
      />
      <AccountActions />
    </Screen>
  );
}
