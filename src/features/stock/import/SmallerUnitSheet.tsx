import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { TypedField } from '@/components/forms/TypedField';
import { typed, WHOLE } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { describePrice } from '@/components/products/productWords';
import { UnitField } from '@/components/products/UnitField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Fact } from '@/components/ui/Totals';
import { formatQty } from '@/lib/format';
import { label, wholeNumber } from '@contracts/fields';
import { sum } from '@rules/money';

import { keyOf } from './reading/gatherRows';
import type { SheetProduct } from './reading/readProducts';
import { totalOf } from './reading/stockOf';
import { inSmallerUnit, largestSize, type SmallerUnit, wholeOf } from './reading/wholeUnits';

interface Props {
  product: SheetProduct;
  chosen: SmallerUnit | undefined;
  onChoose: (smaller?: SmallerUnit) => void;
  onClose: () => void;
}

export function SmallerUnitSheet({ product, chosen, onChoose, onClose }: Props) {
  const { unit } = product;
  const schema = z.object({
    unit: label.refine((name) => keyOf(name) !== keyOf(unit), t`Choose a unit smaller than ${unit}.`),
    size: typed(WHOLE, wholeNumber('quantity', 2, largestSize(product))),
  });
  const { control, handleSubmit } = useZodForm(schema, {
    unit: chosen?.unit ?? '',
    size: String(chosen?.size ?? ''),
  });
  const submit = handleSubmit((smaller) => onChoose(smaller));
  const smaller = schema.safeParse(useWatch({ control })).data;
  const result = smaller ? inSmallerUnit(product, smaller) : product;
  const stock = formatQty(totalOf(product.lots), unit);

  return (
    <Sheet title={t`Use a smaller unit`} subtitle={product.name} onClose={onClose}>
      <Text tone="muted">{t`The file has ${stock}. A smaller unit keeps it all, and you can still sell by the ${unit}.`}</Text>
      <Fields onSubmit={submit}>
        <View className="flex-row gap-2">
          <UnitField control={control} name="unit" label={t`Smaller unit`} className="flex-1" />
          <TypedField
            control={control}
            name="size"
            kind={WHOLE}
            label={t`One ${unit} holds`}
            className="flex-1"
          />
        </View>
      </Fields>
      <View className="gap-2 rounded-inset bg-inset p-3.5">
        <Fact
          label={t`Opening stock`}
          value={formatQty(sum(result.lots.map(({ qty }) => wholeOf(qty))), result.unit)}
        />
        <Fact label={t`Sell price`} value={describePrice(result)} />
      </View>
      <Button label={t`Use this unit`} onPress={submit} />
      {chosen && <Button look="secondary" label={t`Go back to ${unit}`} onPress={onChoose} />}
    </Sheet>
  );
}
