import { t } from '@lingui/core/macro';

import { TextField } from '@/components/forms/TextField';
import { TypedField } from '@/components/forms/TypedField';
import { typed, WHOLE } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Fact } from '@/components/ui/Totals';
import { useSession } from '@/store/session';
import { supplierSettings, updateSupplier } from '@contracts/settings';

import { AccountForm } from '../AccountForm';
import { leaveSaved } from './leaveSaved';

const schema = supplierSettings.extend({ delivery_days: typed(WHOLE, supplierSettings.shape.delivery_days) });

export function CompanyScreen() {
  const { supplier } = useSession();
  const { control, handleSubmit } = useZodForm(schema, {
    ...supplier,
    delivery_days: String(supplier?.delivery_days),
  });
  return (
    <AccountForm
      title={t`Company details`}
      submitLabel={t`Save`}
      contract={updateSupplier}
      handleSubmit={handleSubmit}
      onSaved={leaveSaved}
    >
      <Card title={supplier?.name}>
        <Fact label={t`Tax code`} value={supplier?.tax_code ?? ''} />
        <Text variant="detail">{t`Senkho approved this name and tax code, so they can't be changed here.`}</Text>
      </Card>
      <Card>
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
        <TypedField
          control={control}
          name="delivery_days"
          kind={WHOLE}
          label={t`Delivery days`}
          hint={t`From an order to its delivery. Pharmacies plan their restocking by it.`}
        />
      </Card>
    </AccountForm>
  );
}
