import { t } from '@lingui/core/macro';

import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Totals';
import { useSession } from '@/store/session';
import { updateProfile } from '@contracts/settings';

import { AccountForm } from '../AccountForm';
import { leaveSaved } from './leaveSaved';

export function ProfileScreen() {
  const { login, profile } = useSession();
  const { control, handleSubmit } = useZodForm(updateProfile.input, { ...profile });
  return (
    <AccountForm
      title={t`Profile`}
      submitLabel={t`Save`}
      contract={updateProfile}
      handleSubmit={handleSubmit}
      onSaved={leaveSaved}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t`Your name`}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="phone"
          label={t`Phone (optional)`}
          inputMode="tel"
          autoComplete="tel"
        />
        <Fact label={t`E-mail`} value={login?.email ?? ''} />
      </Card>
    </AccountForm>
  );
}
