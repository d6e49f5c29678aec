import { t } from '@lingui/core/macro';

import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Card } from '@/components/ui/Card';
import { createPharmacy } from '@contracts/account';

import { ProvinceField, UserNameField } from '../AccountFields';
import { SetupForm } from './SetupForm';

export function CreatePharmacyScreen() {
  const form = useZodForm(createPharmacy.input, {}, 'create-pharmacy');
  const { control } = form;
  return (
    <SetupForm
      title={t`Your pharmacy`}
      submitLabel={t`Create pharmacy`}
      contract={createPharmacy}
      form={form}
    >
      <Card>
        <UserNameField control={control} name="user_name" />
        <TextField control={control} name="name" label={t`Pharmacy name`} autoCapitalize="words" />
        <TextField
          control={control}
          name="license_no"
          label={t`Licence number`}
          hint={t`Suppliers use it to assign your discount`}
          autoCapitalize="characters"
        />
        <ProvinceField control={control} name="province" />
        <TextField control={control} name="district" label={t`Ward or district`} autoCapitalize="words" />
      </Card>
    </SetupForm>
  );
}
