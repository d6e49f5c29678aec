import { t } from '@lingui/core/macro';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Monogram, Tile } from '@/components/ui/Tile';
import { chooseLanguage, currentLanguage, LANGUAGE_NAMES } from '@/lib/language';
import { useIsOwner, useSession } from '@/store/session';
import { showToast } from '@/store/toast';

import { AccountActions } from '../AccountActions';
import { describeRole } from '../describeRole';
import { NewPasswordForm } from '../sign-in/NewPasswordForm';

const LANGUAGES = (['vi', 'en'] as const).map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function PasswordRow() {
  const [open, setOpen] = useState(false);
  const finish = () => {
    setOpen(false);
    showToast(t`Password changed`);
  };
  return (
    <>
      <Row
        leading={<Tile icon="key-outline" tone="warning" />}
        title={t`Change password`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t`Change password`} onClose={() => setOpen(false)}>
          <NewPasswordForm onChanged={finish} />
        </Sheet>
      )}
    </>
  );
}

export function MoreScreen() {
  const { login, profile, pharmacy, supplier } = useSession();
  const isOwner = useIsOwner();
  const version = Constants.expoConfig?.version ?? '';
  return (
    <Screen kind="tab" title={t`More`} subtitle={(pharmacy ?? supplier)?.name}>
      {profile && (
        <Row
          surface="card"
          leading={<Monogram name={profile.name} />}
          title={profile.name}
          detail={describeRole(profile.role)}
          onPress={() => router.push('/profile')}
        >
          <Text variant="detail" numberOfLines={1}>
            {login?.email}
          </Text>
        </Row>
      )}
      <Card>
        <Rows>
          {isOwner && (
            <Row
              leading={<Tile icon="storefront-outline" />}
              title={t`Pharmacy settings`}
              detail={t`Details, expiry warnings, online orders`}
              onPress={() => router.push('/pharmacy-settings')}
            />
          )}
          {isOwner && (
            <Row
              leading={<Tile icon="people-outline" tone="transit" />}
              title={t`Staff`}
              detail={t`Invite code and roles`}
              onPress={() => router.push('/staff')}
            />
          )}
          {pharmacy && (
            <Row
              leading={<Tile icon="shield-checkmark-outline" tone="success" />}
              title={t`Authority export`}
              detail={t`Send sales and Goods In`}
              onPress={() => router.push('/authority')}
            />
          )}
          {supplier && (
            <Row
              leading={<Tile icon="business-outline" />}
              title={t`Company details`}
              detail={t`Address, phone, delivery days`}
              onPress={() => router.push('/supplier/company')}
            />
          )}
          <Row
            leading={<Tile icon="newspaper-outline" tone="info" />}
            title={t`News`}
            onPress={() => router.push('/news')}
          />
          <PasswordRow />
        </Rows>
      </Card>
      <Card title={t`Language`}>
        <Segments choices={LANGUAGES} value={currentLanguage()} onChange={chooseLanguage} />
      </Card>
      <AccountActions />
      <Text variant="detail" className="text-center">{t`Senkho, version ${version}`}</Text>
    </Screen>
  );
}
