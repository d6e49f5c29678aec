import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/forms/TextField';
import { ToggleField } from '@/components/forms/ToggleField';
import { TypedField } from '@/components/forms/TypedField';
import { typed, WHOLE } from '@/components/forms/typedFields';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { Card } from '@/components/ui/Card';
import { useSession } from '@/store/session';
import { id } from '@contracts/fields';
import { pharmacySettings, updatePharmacy } from '@contracts/settings';

import { AddressField, PhoneField, ProvinceField } from '../AccountFields';
import { PositionPicker } from './PositionPicker';
import { SettingsForm } from './SettingsForm';

const schema = pharmacySettings.extend({
  id,
  expiry_window_days: typed(WHOLE, pharmacySettings.shape.expiry_window_days),
});

export function PharmacySettingsScreen() {
  const { pharmacy } = useSession();
  const initialValues = { ...pharmacy, expiry_window_days: String(pharmacy?.expiry_window_days) };
  const form = useRecordForm(schema, initialValues, 'pharmacy-settings');
  const { control, setValue } = form;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });

  return (
    <SettingsForm title={t`Pharmacy settings`} contract={updatePharmacy} record={{ ...pharmacy }} form={form}>
      <Card title={t`Expiry warnings`}>
        <TypedField
          control={control}
          name="expiry_window_days"
          kind={WHOLE}
          label={t`Days of warning before expiry`}
        />
      </Card>
      <Card title={t`Online orders`}>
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
      <Card title={t`Pharmacy details`}>
        <TextField control={control} name="name" label={t`Pharmacy name`} autoCapitalize="words" />
        <TextField
          control={control}
          name="license_no"
          label={t`Licence number`}
          autoCapitalize="characters"
        />
        <ProvinceField control={control} name="province" />
        <TextField control={control} name="district" label={t`Ward or district`} autoCapitalize="words" />
        <AddressField control={control} name="address" />
        <PhoneField control={control} name="phone" />
      </Card>
    </SettingsForm>
  );
}
