import { t } from '@lingui/core/macro';

import { TypedField } from '@/components/forms/TypedField';
import { typed, WHOLE } from '@/components/forms/typedFields';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Fact } from '@/components/ui/Totals';
import { useSession } from '@/store/session';
import { id } from '@contracts/fields';
import { supplierSettings, updateSupplier } from '@contracts/settings';

import { AddressField, PhoneField } from '../AccountFields';
import { SettingsForm } from './SettingsForm';

const schema = supplierSettings.extend({
  id,
  delivery_days: typed(WHOLE, supplierSettings.shape.delivery_days),
});

export function CompanyScreen() {
  const { supplier } = useSession();
  const initialValues = { ...supplier, delivery_days: String(supplier?.delivery_days) };
  const form = useRecordForm(schema, initialValues, 'supplier-settings');
  const { control } = form;
  return (
    <SettingsForm title={t`Company details`} contract={updateSupplier} record={{ ...supplier }} form={form}>
      <Card title={supplier?.name}>
        <Fact label={t`Tax code`} value={supplier?.tax_code ?? ''} />
        <Text variant="detail">{t`Senkho approved this name and tax code, so they can't be changed here.`}</Text>
      </Card>
      <Card>
        <AddressField control={control} name="address" />
        <PhoneField control={control} name="phone" />
        <TypedField
          control={control}
          name="delivery_days"
          kind={WHOLE}
          label={t`Delivery days`}
          hint={t`From an order to its delivery. Pharmacies plan their restocking by it.`}
        />
      </Card>
    </SettingsForm>
  );
}
