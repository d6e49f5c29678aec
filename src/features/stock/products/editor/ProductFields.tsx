import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';

import { TextField } from '@/components/forms/TextField';
import { ToggleField } from '@/components/forms/ToggleField';
import { TypedField } from '@/components/forms/TypedField';
import { MONEY, WHOLE } from '@/components/forms/typedFields';
import { UnitField } from '@/components/products/UnitField';
import { BarcodeField } from '@/components/scanner/BarcodeField';
import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';

import { PackFields } from './PackFields';
import type { ProductControl } from './productForm';

export function ProductFields({ control, unitFixed }: { control: ProductControl; unitFixed?: boolean }) {
  const unit = useWatch({ control, name: 'unit' });
  const { field: isMedicine } = useController({ control, name: 'is_medicine' });
  const unitField = { control, name: 'unit', label: t`Base unit` } as const;

  return (
    <>
      <Card>
        <TextField control={control} name="name" label={t`Product name`} />
        {unitFixed ? (
          <TextField
            {...unitField}
            readOnly
            icon="lock-closed-outline"
            hint={t`Locked because stock has moved.`}
          />
        ) : (
          <UnitField {...unitField} hint={t`The smallest unit you sell. Locked once stock has moved.`} />
        )}
        <TypedField control={control} name="sell_price" kind={MONEY} label={t`Sell price`} />
        <BarcodeField control={control} name="barcode" />
        <TypedField
          control={control}
          name="min_stock"
          kind={WHOLE}
          label={t`Minimum stock`}
          hint={t`You are warned when less than this is available.`}
          trailing={<Text variant="detail">{unit}</Text>}
        />
      </Card>
      <Card>
        <TextField control={control} name="ingredient" label={t`Active ingredient`} />
        <TextField control={control} name="strength" label={t`Strength`} autoCapitalize="none" />
        <TextField control={control} name="maker" label={t`Maker`} />
        <TextField
          control={control}
          name="reg_no"
          label={t`Registration number`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Rows>
          <ToggleField
            control={control}
            name="rx"
            label={t`Prescription required`}
            detail={t`The seller confirms having seen one`}
          />
          <Toggle
            label={t`Not a medicine`}
            detail={t`Needs no lot number or expiry`}
            value={!isMedicine.value}
            onChange={(isNot) => isMedicine.onChange(!isNot)}
          />
        </Rows>
      </Card>
      <PackFields control={control} />
    </>
  );
}
