import { t } from '@lingui/core/macro';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { typed, WHOLE } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { ConversionField } from '@/components/linking/ConversionField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { positiveQuantity } from '@contracts/fields';
import type { DeliveredItem } from '@contracts/goods';

import type { LineProduct } from '../draft/line';

const schema = z.object({ size: typed(WHOLE, positiveQuantity) });

interface Props {
  item: DeliveredItem;
  product: LineProduct;
  size: number | undefined;
  onDone: (size: number) => void;
}

export function ConversionForm({ item, product, size, onDone }: Props) {
  const { control, handleSubmit } = useZodForm(schema, { size: size ? WHOLE.write(size) : '' });
  const submit = handleSubmit((answers) => onDone(answers.size));
  return (
    <Fields onSubmit={submit}>
      <Row
        leading={<Tile icon="link-outline" />}
        title={product.name}
        detail={t`Remembered for later deliveries`}
      />
      <ConversionField control={control} name="size" item={item} product={product} />
      <Button label={t`Link to this product`} onPress={submit} />
    </Fields>
  );
}
