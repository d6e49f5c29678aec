import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Fields } from '@/components/forms/Fields';
import { SecretField } from '@/components/forms/SecretField';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useCommand } from '@/hooks/useCommand';
import { showToast } from '@/store/toast';
import { authorityConnect, authorityLogin, type ReportingSettings } from '@contracts/authority';
import { Refusal } from '@contracts/refusal';

import { AUTHORITY_TIMEOUT_MS } from '../queries';

interface Props {
  settings: ReportingSettings;
  onConnected: () => void;
}

const showConnectedToast = () => showToast(t`The authority accepts this account`);

// Unlike other forms it keeps no draft: that would store the password on the phone.
function LoginForm({ settings: { username, password_refused }, onConnected }: Props) {
  const { control, handleSubmit } = useZodForm(authorityLogin, { username: username ?? '', password: '' });
  const connect = useCommand(authorityConnect, { timeoutMs: AUTHORITY_TIMEOUT_MS, onSuccess: onConnected });
  const submit = handleSubmit((login) => connect.mutate({ login }));
  return (
    <Fields onSubmit={submit}>
      <Text variant="detail">
        {t`Enter the account that the authority gave your pharmacy. The password is stored encrypted, and nobody can read it back in the app.`}
      </Text>
      <TextField
        control={control}
        name="username"
        label={t`Username`}
        icon="person-outline"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SecretField control={control} name="password" label={t`Password`} />
      <ErrorNotice
        error={connect.isIdle && password_refused ? new Refusal('authority_password_refused') : connect.error}
      />
      <Button label={t`Test and save`} busy={connect.isPending} onPress={submit} />
    </Fields>
  );
}

export function LoginCard({ settings, onConnected }: Props) {
  const [replacing, setReplacing] = useState(false);
  const test = useCommand(authorityConnect, {
    timeoutMs: AUTHORITY_TIMEOUT_MS,
    onSuccess: showConnectedToast,
  });
  const finish = () => {
    test.reset();
    setReplacing(false);
    showConnectedToast();
    onConnected();
  };

  return (
    <Card
      title={t`Sign-in details`}
      action={replacing && <Button look="link" label={t`Cancel`} onPress={() => setReplacing(false)} />}
    >
      {settings.username === null || settings.password_refused || replacing ? (
        <LoginForm settings={settings} onConnected={finish} />
      ) : (
        <>
          <Row
            leading={<Tile icon="shield-checkmark-outline" />}
            title={settings.username}
            detail={t`Password stored encrypted`}
          />
          <ErrorNotice error={test.error} />
          <Button
            small
            look="tinted"
            label={t`Test connection`}
            busy={test.isPending}
            onPress={() => test.mutate({})}
          />
          <Button small look="secondary" label={t`Replace account`} onPress={() => setReplacing(true)} />
        </>
      )}
    </Card>
  );
}
