import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Tile } from '@/components/ui/Tile';
import { chooseLanguage, type Language, LANGUAGE_NAMES } from '@/lib/language';
import { signOut } from '@/store/session';

import { NewPasswordForm } from '../sign-in/NewPasswordForm';

export function MoreScreen() {
  const [changingPassword, setChangingPassword] = useState(false);
  const close = () => setChangingPassword(false);
  return (
    <Screen kind="tab" title={t`More`}>
      <Row
        surface="card"
        leading={<Tile icon="key-outline" />}
        title={t`Change password`}
        onPress={() => setChangingPassword(true)}
      />
      <Card title={t`Language`}>
        <Segments<Language>
          value={i18n.locale as Language}
          onChange={chooseLanguage}
          choices={[
            { value: 'vi', label: LANGUAGE_NAMES.vi },
            { value: 'en', label: LANGUAGE_NAMES.en },
          ]}
        />
      </Card>
      <Button look="white" label={t`Sign out`} onPress={signOut} />
      {changingPassword && (
        <Sheet title={t`Change password`} onClose={close}>
          <NewPasswordForm onChanged={close} />
        </Sheet>
      )}
    </Screen>
  );
}
