import { t } from '@lingui/core/macro';
import type { FieldValues } from 'react-hook-form';

import { describeConversion, type SellingUnit } from './conversion';
import type { Bound } from '../forms/FieldFrame';
import { TypedField } from '../forms/TypedField';
import { WHOLE } from '../forms/typedFields';
import { Text } from '../ui/Text';

interface Props {
  item: SellingUnit;
  product: { unit: string };
}

/** Asks how many of the pharmacy's own units are in one of the supplier's. Read it with `typed(WHOLE, …)`. */
export function ConversionField<Values extends FieldValues, Parsed>({
  item,
  product,
  ...bound
}: Bound<Values, Parsed> & Props) {
  const itemUnit = item.unit;
  const productUnit = product.unit;
  const stated =
    item.pack_size && item.base_unit && describeConversion(itemUnit, item.pack_size, item.base_unit);
  return (
    <TypedField
      {...bound}
      kind={WHOLE}
      label={t`How many ${productUnit} are in 1 ${itemUnit}?`}
      hint={
        stated ? t`The supplier lists ${stated}.` : t`The supplier gives no pack size. Check the pack itself.`
      }
      selectTextOnFocus
      trailing={<Text variant="detail">{productUnit}</Text>}
    />
  );
}
