import { t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { Fields } from '@/components/forms/Fields';
import { TextField } from '@/components/forms/TextField';
import { TypedField } from '@/components/forms/TypedField';
import { DAY, typed } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { formatQty } from '@/lib/format';
import { showToast } from '@/store/toast';
import { correctLot } from '@contracts/products';
import type { Lot } from '@contracts/stockCopy';

const { lot_no, expiry, reason } = correctLot.input.shape;
const schema = z.object({ lot_no, expiry: typed(DAY, expiry), reason });

export function CorrectionForm({ lot, unit, onDone }: { lot: Lot; unit: string; onDone: () => void }) {
  const [id] = useState(randomUUID);
  const { control, handleSubmit } = useZodForm(schema, {
    lot_no: lot.lot_no ?? '',
    expiry: lot.expiry ? DAY.write(lot.expiry) : '',
    reason: '',
  });
  const correct = useCommand(correctLot, {
    onSuccess: () => {
      showToast(t`Lot corrected`);
      onDone();
    },
  });
  const submit = handleSubmit((values) => correct.mutate({ id, lot_id: lot.id, ...values }));
  const quantity = formatQty(lot.qty_on_hand, unit);

  return (
    <Fields>
      <TextField
        control={control}
        name="lot_no"
        label={t`Lot number`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TypedField control={control} name="expiry" kind={DAY} label={t`Expiry`} />
      <TextField control={control} name="reason" label={t`Note (optional)`} returnKeyType="done" />
      <Text variant="detail">
        {t`All ${quantity} move to the corrected lot, as two adjustments. Past documents stay as they are.`}
      </Text>
      <ErrorNotice error={correct.error} />
      <Button label={t`Save correction`} busy={correct.isPending} onPress={submit} />
    </Fields>
  );
}
