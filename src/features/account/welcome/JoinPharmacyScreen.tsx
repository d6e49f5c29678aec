import { t } from '@lingui/core/macro';

import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Card } from '@/components/ui/Card';
import { joinPharmacy } from '@contracts/account';

import { AccountForm } from '../AccountForm';

export function JoinPharmacyScreen() {
  const { control, handleSubmit } = useZodForm(joinPharmacy.input, {});
  return (
    <AccountForm
      title={t`Join by invite code`}
      submitLabel={t`Join pharmacy`}
      contract={joinPharmacy}
      handleSubmit={handleSubmit}
    >
      <Card>
        <TextField
          control={control}
          name="user_name"
          label={t`Your name`}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="invite_code"
          label={t`Invite code`}
          hint={t`The owner finds it under More, then Staff`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </AccountForm>
  );
}
