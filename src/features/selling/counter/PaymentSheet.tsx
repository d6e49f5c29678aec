import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { TextField } from '@/components/forms/TextField';
import { TypedField } from '@/components/forms/TypedField';
import { MONEY, typed } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Tick } from '@/components/ui/Toggle';
import { formatMoney, formatNumber } from '@/lib/format';
import { payTypeName } from '@/lib/payTypes';
import { amount, optionalLabel } from '@contracts/fields';
import type { PayType } from '@contracts/sales';

import { cashChoices } from './cashChoices';
import { ChangeDue } from './ChangeDue';
import { backToCart, completeSale } from './checkout';
import type { PricedCart } from './pricing';
import { SaleTotals } from '../receipts/SaleParts';

const RX_NAMES_SHOWN = 3;

const paymentSchema = (total: number, needsPrescription: boolean) =>
  z.object({
    received: typed(
      MONEY,
      amount
        .nullable()
        .refine((cash) => cash === null || cash >= total, { error: () => t`That is less than the total.` }),
    ),
    rx_seen: z.boolean().refine((seen) => seen || !needsPrescription, {
      error: () => t`Confirm that you have seen the prescription.`,
    }),
    prescriber: optionalLabel,
    prescription_code: optionalLabel,
  });

const usePaymentForm = (...terms: Parameters<typeof paymentSchema>) =>
  useZodForm(paymentSchema(...terms), {
    received: '',
    rx_seen: false,
    prescriber: '',
    prescription_code: '',
  });

type PaymentForm = ReturnType<typeof usePaymentForm>;

function PrescriptionFields({ form: { control }, names }: { form: PaymentForm; names: string[] }) {
  const { field, fieldState } = useController({ control, name: 'rx_seen' });
  return (
    <>
      <Tick
        label={t`I have seen the prescription`}
        detail={names.slice(0, RX_NAMES_SHOWN).join(', ') + (names.length > RX_NAMES_SHOWN ? '…' : '')}
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.error?.message ? <Notice tone="danger" message={fieldState.error.message} /> : null}
      {field.value && (
        <>
          <TextField
            compact
            control={control}
            name="prescriber"
            label={t`Prescriber (optional)`}
            autoCapitalize="words"
          />
          <TextField
            compact
            control={control}
            name="prescription_code"
            label={t`Prescription code (optional)`}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </>
  );
}

function CashFields({ form: { control, setValue }, total }: { form: PaymentForm; total: number }) {
  const received = MONEY.read(useWatch({ control, name: 'received' })).value;
  return (
    <>
      <TypedField
        control={control}
        name="received"
        kind={MONEY}
        label={t`Cash received`}
        placeholder={t`Exact amount`}
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-1.5">
        {cashChoices(total).map((cash) => (
          <Button
            key={cash}
            look="link"
            className="grow bg-accent-tint px-2"
            label={`${formatNumber(cash / 1_000)}k`}
            spokenLabel={formatMoney(cash)}
            onPress={() => setValue('received', MONEY.write(cash), { shouldValidate: true })}
          />
        ))}
      </View>
      {received !== undefined && received >= total && <ChangeDue change={received - total} />}
    </>
  );
}

interface Props {
  cart: PricedCart;
  payType: PayType;
  busy: boolean;
}

function PaymentFields({ cart, payType, busy }: Props) {
  const rxNames = [...new Set(cart.lines.flatMap(({ product }) => (product?.rx ? product.name : [])))];
  const form = usePaymentForm(cart.total, rxNames.length > 0);
  return (
    <Fields>
      <SaleTotals sale={cart} />
      {rxNames.length > 0 && <PrescriptionFields form={form} names={rxNames} />}
      {payType === 'cash' && <CashFields form={form} total={cart.total} />}
      <Button
        label={t`Complete sale`}
        busy={busy}
        onPress={form.handleSubmit((payment) => completeSale(cart, payment))}
      />
    </Fields>
  );
}

export function PaymentSheet(props: Props) {
  return (
    <Sheet title={t`Payment`} subtitle={payTypeName(props.payType)} anchorToEnd onClose={backToCart}>
      <PaymentFields {...props} />
    </Sheet>
  );
}
