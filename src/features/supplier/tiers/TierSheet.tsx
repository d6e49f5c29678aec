import { plural, t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Fields } from '@/components/forms/Fields';
import { TextField } from '@/components/forms/TextField';
import { TypedField } from '@/components/forms/TypedField';
import { PERCENT, typed } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useCommand } from '@/hooks/useCommand';
import { formatMoney } from '@/lib/format';
import { describeLimit } from '@/lib/refusals/common';
import { showToast } from '@/store/toast';
import { deleteTier, saveTier, type Tier } from '@contracts/catalog';
import { tierPercent } from '@contracts/fields';
import { LIMITS } from '@contracts/limits';
import { percentOf } from '@rules/money';

const EXAMPLE_ORDER = 1_000_000;

const schema = saveTier.input.extend({ percent: typed(PERCENT, tierPercent) });

function describeEffect(typedPercent: string) {
  const percent = schema.shape.percent.safeParse(typedPercent).data;
  if (percent === undefined) return describeLimit({ limit: 'tier_percent', min: 0, max: LIMITS.tierPercent });
  const subtotal = formatMoney(EXAMPLE_ORDER);
  const total = formatMoney(EXAMPLE_ORDER - percentOf(EXAMPLE_ORDER, percent));
  return t`An order of ${subtotal} comes to ${total}.`;
}

function DeleteTierSheet({ tier, onClose }: { tier: Tier; onClose: () => void }) {
  const { id, name, pharmacy_count: count } = tier;
  const remove = useCommand(deleteTier, {
    onSuccess: () => {
      showToast(t`Tier deleted`);
      onClose();
    },
  });
  return (
    <ConfirmSheet
      danger
      title={t`Delete the ${name} tier?`}
      message={plural(count, {
        0: 'No pharmacy is in it.',
        one: 'Its pharmacy goes back to list prices. Placed orders keep their discount.',
        other: 'Its # pharmacies go back to list prices. Placed orders keep their discount.',
      })}
      confirmLabel={t`Delete tier`}
      command={remove}
      onConfirm={() => remove.mutate({ id })}
      onClose={onClose}
    />
  );
}

/** Changes a tier, or without one creates it. */
export function TierSheet({ tier, onClose }: { tier?: Tier; onClose: () => void }) {
  const [removing, setRemoving] = useState(false);
  const [initial] = useState(() =>
    tier ? { ...tier, percent: PERCENT.write(tier.percent) } : { id: randomUUID(), name: '', percent: '' },
  );
  const { control, handleSubmit } = useZodForm(schema, initial);
  const effect = describeEffect(useWatch({ control, name: 'percent' }));
  const save = useCommand(saveTier, {
    onSuccess: () => {
      showToast(t`Tier saved`);
      onClose();
    },
  });
  const submit = handleSubmit((values) => save.mutate(values));

  if (tier && removing) return <DeleteTierSheet tier={tier} onClose={onClose} />;
  return (
    <Sheet
      title={tier ? t`Edit tier` : t`New tier`}
      subtitle={tier && t`Placed orders keep their discount.`}
      onClose={onClose}
    >
      <Fields onSubmit={submit}>
        <TextField
          control={control}
          name="name"
          label={t`Tier name`}
          placeholder={t`Gold, Silver…`}
          autoFocus={!tier}
        />
        <TypedField
          control={control}
          name="percent"
          kind={PERCENT}
          label={t`Discount rate`}
          hint={effect}
          returnKeyType="done"
        />
      </Fields>
      <ErrorNotice error={save.error} />
      <View className="flex-row gap-2">
        {tier && <Button look="danger" label={t`Delete`} onPress={() => setRemoving(true)} />}
        <Button label={t`Save tier`} busy={save.isPending} onPress={submit} className="flex-1" />
      </View>
    </Sheet>
  );
}
