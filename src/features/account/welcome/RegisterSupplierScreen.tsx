import { t } from '@lingui/core/macro';

import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Card } from '@/components/ui/Card';
import { registerSupplier } from '@contracts/account';

import { AddressField, PhoneField, UserNameField } from '../AccountFields';
import { SetupForm } from './SetupForm';

export function RegisterSupplierScreen() {
  const form = useZodForm(registerSupplier.input, {}, 'register-supplier');
  const { control } = form;
  return (
    <SetupForm
      title={t`Your company`}
      submitLabel={t`Register supplier`}
      contract={registerSupplier}
      form={form}
    >
      <Card>
        <UserNameField control={control} name="user_name" />
        <TextField control={control} name="name" label={t`Company name`} autoCapitalize="words" />
        <TextField
          control={control}
          name="tax_code"
          label={t`Tax code`}
          keyboardType="numbers-and-punctuation"
        />
        <AddressField control={control} name="address" />
        <PhoneField control={control} name="phone" />
      </Card>
    </SetupForm>
  );
}
