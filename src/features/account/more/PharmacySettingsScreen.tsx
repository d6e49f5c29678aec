import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';

import { PickerField } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { ToggleField } from '@/components/forms/ToggleField';
import { TypedField } from '@/components/forms/TypedField';
import { typed, WHOLE } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Card } from '@/components/ui/Card';
import { useSession } from '@/store/session';
import { pharmacySettings, updatePharmacy } from '@contracts/settings';

import { AccountForm } from '../AccountForm';
import { PROVINCE_CHOICES } from '../provinceChoices';
import { leaveSaved } from './leaveSaved';
import { PositionPicker } from './PositionPicker';

const schema = pharmacySettings.extend({
  expiry_window_days: typed(WHOLE, pharmacySettings.shape.expiry_window_days),
});

export function PharmacySettingsScreen() {
  const { pharmacy } = useSession();
  const { control, handleSubmit, setValue } = useZodForm(schema, {
    ...pharmacy,
    expiry_window_days: String(pharmacy?.expiry_window_days),
  });
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });

  return (
    <AccountForm
      title={t`Pharmacy settings`}
      submitLabel={t`Save`}
      contract={updatePharmacy}
      handleSubmit={handleSubmit}
      onSaved={leaveSaved}
    >
      <Card>
        <TypedField
          control={control}
          name="expiry_window_days"
          kind={WHOLE}
          label={t`Days of warning before expiry`}
        />
        <ToggleField
          control={control}
          name="online_orders_on"
          label={t`Take online orders`}
          detail={t`From customers near the pharmacy`}
        />
        <PositionPicker
          position={{ lat, lng }}
          onChange={(position) => {
            setValue('lat', position.lat);
            setValue('lng', position.lng);
          }}
        />
      </Card>
      <Card>
        <TextField control={control} name="name" label={t`Pharmacy name`} autoCapitalize="words" />
        <TextField
          control={control}
          name="license_no"
          label={t`Licence number`}
          autoCapitalize="characters"
        />
        <PickerField
          control={control}
          name="province"
          label={t`Province or city`}
          choices={PROVINCE_CHOICES}
        />
        <TextField control={control} name="district" label={t`Ward or district`} autoCapitalize="words" />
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
