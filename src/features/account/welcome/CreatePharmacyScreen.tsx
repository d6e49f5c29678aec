import { t } from '@lingui/core/macro';

import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Card } from '@/components/ui/Card';
import { createPharmacy } from '@contracts/account';

import { AccountForm } from '../AccountForm';
import { PROVINCE_CHOICES } from '../provinceChoices';

export function CreatePharmacyScreen() {
  const { control, handleSubmit } = useZodForm(createPharmacy.input, {});
  return (
    <AccountForm
      title={t`Your pharmacy`}
      submitLabel={t`Create pharmacy`}
      contract={createPharmacy}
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
        <TextField control={control} name="name" label={t`Pharmacy name`} autoCapitalize="words" />
        <TextField
          control={control}
          name="license_no"
          label={t`Licence number`}
          hint={t`Suppliers find you by it to give you a discount`}
          autoCapitalize="characters"
        />
        <PickerField
          control={control}
          name="province"
          label={t`Province or city`}
          choices={PROVINCE_CHOICES}
        />
        <TextField control={control} name="district" label={t`Ward or district`} autoCapitalize="words" />
      </Card>
    </AccountForm>
  );
}
