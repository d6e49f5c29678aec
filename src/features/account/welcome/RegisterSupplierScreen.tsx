import { t } from '@lingui/core/macro';

import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Card } from '@/components/ui/Card';
import { registerSupplier } from '@contracts/account';

import { AccountForm } from '../AccountForm';

export function RegisterSupplierScreen() {
  const { control, handleSubmit } = useZodForm(registerSupplier.input, {});
  return (
    <AccountForm
      title={t`Your company`}
      submitLabel={t`Register supplier`}
      contract={registerSupplier}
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
        <TextField control={control} name="name" label={t`Company name`} autoCapitalize="words" />
        <TextField
          control={control}
          name="tax_code"
          label={t`Tax code`}
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          control={control}
          name="address"
          label={t`Address (optional)`}
          autoComplete="street-address"
        />
        <TextField
          control={control}
          name="phone"
          label={t`Phone (optional)`}
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
    </AccountForm>
  );
}
