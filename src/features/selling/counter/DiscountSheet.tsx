import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { TypedField } from '@/components/forms/TypedField';
import { MONEY, PERCENT, typed } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Fact, Totals } from '@/components/ui/Totals';
import { formatMoney } from '@/lib/format';

import type { Discount } from './cart';
import { discountOn } from './pricing';

type Kind = NonNullable<Discount>['kind'];

interface FormProps {
  /** What the discount comes off. */
  amount: number;
  discount: Discount;
  onApply: (discount: Discount) => void;
}

function DiscountForm({ amount, discount, onApply }: FormProps) {
  const [kind, setKind] = useState<Kind>(discount?.kind ?? 'amount');
  const [reader, most] = kind === 'amount' ? [MONEY, amount] : [PERCENT, 100];
  const limit = reader.echo(most);
  const { control, handleSubmit, reset } = useZodForm(
    z.object({
      value: typed(
        reader,
        z
          .number()
          .max(most, t`The discount can be at most ${limit}.`)
          .nullable(),
      ),
    }),
    { value: discount ? reader.write(discount.value) : '' },
  );
  const off = discountOn(amount, {
    kind,
    value: reader.read(useWatch({ control, name: 'value' })).value ?? 0,
  });
  const apply = handleSubmit(({ value }) => onApply(value ? { kind, value } : null));
  const switchTo = (next: Kind) => {
    setKind(next);
    if (next !== kind) reset({ value: '' });
  };

  return (
    <Fields onSubmit={apply}>
      <Segments<Kind>
        value={kind}
        onChange={switchTo}
        choices={[
          { value: 'amount', label: t`By amount` },
          { value: 'percent', label: t`By percent` },
        ]}
      />
      <TypedField
        control={control}
        name="value"
        kind={reader}
        label={t`Discount value`}
        returnKeyType="done"
      />
      <Totals label={t`After discount`} total={amount - off}>
        <Fact label={t`Before discount`} value={formatMoney(amount)} />
        <Fact label={t`Discount value`} value={formatMoney(-off)} tone="deal" />
      </Totals>
      <Button label={t`Apply`} onPress={apply} />
      {discount && <Button look="link" label={t`Remove discount`} onPress={() => onApply(null)} />}
    </Fields>
  );
}

export const discountLabel = () => t({ message: 'Discount', context: 'at the counter' });

export function DiscountSheet({
  subject,
  onClose,
  onApply,
  ...form
}: FormProps & { subject: string; onClose: () => void }) {
  const applyAndClose = (discount: Discount) => {
    onApply(discount);
    onClose();
  };
  return (
    <Sheet title={discountLabel()} subtitle={subject} onClose={onClose}>
      <DiscountForm {...form} onApply={applyAndClose} />
    </Sheet>
  );
}
