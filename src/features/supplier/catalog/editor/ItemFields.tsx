import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/forms/TextField';
import { ToggleField } from '@/components/forms/ToggleField';
import { TypedField } from '@/components/forms/TypedField';
import { MONEY, WHOLE } from '@/components/forms/typedFields';
import { BarcodeField } from '@/components/scanner/BarcodeField';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format';

import type { FixedParts, ItemControl } from './itemForm';
import { PackCard } from './PackCard';
import { WrappingTextField } from './WrappingTextField';

const CODE_KEYBOARD = { autoCapitalize: 'characters', autoCorrect: false } as const;

function TermsCard({ control }: { control: ItemControl }) {
  const [unit, typedPrice, typedSize, baseUnit] = useWatch({
    control,
    name: ['unit', 'price', 'pack_size', 'base_unit'],
  });
  const price = MONEY.read(typedPrice).value;
  const size = WHOLE.read(typedSize).value ?? 1;
  return (
    <Card title={t`Price and stock`}>
      <TypedField
        control={control}
        name="price"
        kind={MONEY}
        label={t`Price per ${unit}`}
        hint={price && size > 1 && baseUnit ? `${formatMoney(price / size)}/${baseUnit}` : t`VAT included`}
      />
      <TypedField
        control={control}
        name="min_order_qty"
        kind={WHOLE}
        label={t`Minimum order`}
        selectTextOnFocus
        trailing={<Text variant="detail">{unit}</Text>}
      />
      <ToggleField
        control={control}
        name="in_stock"
        label={t`In stock`}
        detail={t`Pharmacies can order it`}
      />
    </Card>
  );
}

export function ItemFields({ control, fixed }: { control: ItemControl; fixed: FixedParts }) {
  return (
    <>
      <Card>
        <WrappingTextField control={control} name="name" label={t`Item name`} />
        <TextField control={control} name="code" label={t`Item code`} {...CODE_KEYBOARD} />
        <BarcodeField control={control} name="barcode" />
      </Card>
      <PackCard control={control} fixed={fixed} />
      <TermsCard control={control} />
      <Card title={t`About the medicine`}>
        <WrappingTextField control={control} name="ingredient" label={t`Active ingredient`} />
        <WrappingTextField control={control} name="strength" label={t`Strength`} autoCapitalize="none" />
        <WrappingTextField control={control} name="maker" label={t`Maker`} />
        <TextField control={control} name="reg_no" label={t`Registration number`} {...CODE_KEYBOARD} />
        <ToggleField control={control} name="rx" label={t`Prescription required`} />
      </Card>
    </>
  );
}
