import { useLingui } from '@lingui/react/macro';
import type { FieldValues } from 'react-hook-form';

import type { Bound } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';

export function EmailField<Values extends FieldValues, Parsed>(bound: Bound<Values, Parsed>) {
  const { t } = useLingui();
  return (
    <TextField
      {...bound}
      label={t`E-mail`}
      placeholder={t`Your e-mail address`}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
