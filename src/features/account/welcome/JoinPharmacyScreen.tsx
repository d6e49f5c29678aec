import { t } from '@lingui/core/macro';

import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Card } from '@/components/ui/Card';
import { joinPharmacy } from '@contracts/account';

import { UserNameField } from '../AccountFields';
import { SetupForm } from './SetupForm';

export function JoinPharmacyScreen() {
  const form = useZodForm(joinPharmacy.input, {}, 'join-pharmacy');
  const { control } = form;
  return (
    <SetupForm
      title={t`Join by invite code`}
      submitLabel={t`Join pharmacy`}
      contract={joinPharmacy}
      form={form}
    >
      <Card>
        <UserNameField control={control} name="user_name" />
        <TextField
          control={control}
          name="invite_code"
          label={t`Invite code`}
          hint={t`The owner finds it under More, then Staff`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </SetupForm>
  );
}
