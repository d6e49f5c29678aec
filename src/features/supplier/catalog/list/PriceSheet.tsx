import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { TypedField } from '@/components/forms/TypedField';
import { MONEY, typed } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { describeItem } from '@/lib/describePack';
import { dotted, formatChange, formatMoney } from '@/lib/format';
import type { OwnItem } from '@contracts/catalog';
import { unitPrice } from '@contracts/fields';

import { useQuickChange } from '../queries';

const schema = z.object({ price: typed(MONEY, unitPrice) });

/** The step in percent gives away a zero too many or too few. */
function describeStep(from: number, to: number | undefined) {
  const price = formatMoney(from);
  const moved = from > 0 && to !== undefined && to !== from;
  return dotted(t`Now ${price}`, moved && `${formatChange((100 * (to - from)) / from)}%`);
}

export function PriceSheet({ item, onClose }: { item: OwnItem; onClose: () => void }) {
  const { control, handleSubmit } = useZodForm(schema, { price: MONEY.write(item.price) });
  const entered = MONEY.read(useWatch({ control, name: 'price' })).value;
  const { changeTo, isPending, error } = useQuickChange(item, 'price', { onDone: onClose });
  const submit = handleSubmit(({ price }) => changeTo(price));
  const { unit } = item;

  return (
    <Sheet title={item.name} subtitle={describeItem(item)} onClose={onClose}>
      <Fields onSubmit={submit}>
        <TypedField
          control={control}
          name="price"
          kind={MONEY}
          label={t`Price per ${unit}`}
          hint={describeStep(item.price, entered)}
          returnKeyType="done"
          autoFocus
          selectTextOnFocus
        />
      </Fields>
      <ErrorNotice error={error} />
      <Button label={t`Save price`} busy={isPending} onPress={submit} />
    </Sheet>
  );
}
