import { t } from '@lingui/core/macro';
import type { FieldValues } from 'react-hook-form';

import type { Bound } from '@/components/forms/FieldFrame';
import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { PROVINCES } from '@contracts/provinces';

const PROVINCE_CHOICES = PROVINCES.map((province) => ({ value: province, label: province }));

export function UserNameField<Values extends FieldValues, Parsed>(bound: Bound<Values, Parsed>) {
  return <TextField {...bound} label={t`Your name`} autoComplete="name" autoCapitalize="words" />;
}

export function PhoneField<Values extends FieldValues, Parsed>(bound: Bound<Values, Parsed>) {
  return <TextField {...bound} label={t`Phone (optional)`} inputMode="tel" autoComplete="tel" />;
}

export function AddressField<Values extends FieldValues, Parsed>(bound: Bound<Values, Parsed>) {
  return <TextField {...bound} label={t`Address (optional)`} autoComplete="street-address" />;
}

export function ProvinceField<Values extends FieldValues, Parsed>(bound: Bound<Values, Parsed>) {
  return <PickerField {...bound} label={t`Province or city`} choices={PROVINCE_CHOICES} />;
}
