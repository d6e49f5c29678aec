import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { TextField } from '@/components/forms/TextField';
import { ToggleField } from '@/components/forms/ToggleField';
import { TypedField } from '@/components/forms/TypedField';
import { MONEY, WHOLE } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { statedUnitsPerPack } from '@/components/linking/conversion';
import { ConversionField } from '@/components/linking/ConversionField';
import { UnitField } from '@/components/products/UnitField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Rows } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useIsOwner } from '@/store/session';
import type { DeliveredItem } from '@contracts/goods';

import { type Answers, itemProductForm, newProductForm, buildNewProduct } from './newProduct';
import type { LineProduct } from '../draft/line';

interface Props {
  name: string;
  item?: DeliveredItem;
  barcode?: string;
  onDone: (product: LineProduct) => void;
}

/** The least that a product needs in order to be received. The editor has the rest. */
export function NewProductForm({ name, item, barcode, onDone }: Props) {
  const isOwner = useIsOwner();
  const { control, handleSubmit, setValue } = useZodForm<z.input<typeof newProductForm>, Answers>(
    item ? itemProductForm : newProductForm,
    {
      name,
      unit: item ? (item.base_unit ?? item.unit) : 'viên',
      pack_name: item?.unit ?? 'hộp',
      size: '',
      sell_price: '',
      rx: item?.rx ?? false,
      not_medicine: false,
    },
  );
  const unit = useWatch({ control, name: 'unit' });
  // A hộp of 100 viên is not a hộp of 100 vỉ.
  const stated = item && String(statedUnitsPerPack(item, unit) ?? '');
  useEffect(() => {
    if (stated !== undefined) setValue('size', stated);
  }, [stated, setValue]);

  const submit = handleSubmit((answers) => onDone(buildNewProduct(answers, item, barcode)));

  return (
    <Fields>
      <TextField control={control} name="name" label={t`Product name`} />
      <UnitField
        control={control}
        name="unit"
        label={t`Base unit`}
        hint={t`The smallest unit you sell. Locked once stock has moved.`}
      />
      {item ? (
        <ConversionField control={control} name="size" item={item} product={{ unit }} />
      ) : (
        <View className="flex-row gap-2">
          <UnitField control={control} name="pack_name" label={t`Comes in`} className="flex-1" />
          <TypedField
            control={control}
            name="size"
            kind={WHOLE}
            label={t`Holds`}
            placeholder={t`If any`}
            className="flex-1"
            trailing={<Text variant="detail">{unit}</Text>}
          />
        </View>
      )}
      {isOwner ? (
        <TypedField
          control={control}
          name="sell_price"
          kind={MONEY}
          label={t`Sell price per ${unit}`}
          placeholder={t`Can be set later`}
        />
      ) : (
        <Notice
          tone="info"
          icon="pricetag-outline"
          message={t`It can be sold once an owner has set its price.`}
        />
      )}
      <Rows>
        {!item?.rx && <ToggleField control={control} name="rx" label={t`Prescription required`} />}
        <ToggleField
          control={control}
          name="not_medicine"
          label={t`Not a medicine`}
          detail={t`Needs no lot number or expiry`}
        />
      </Rows>
      <Button label={t`Use this new product`} onPress={submit} />
    </Fields>
  );
}
