import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useCommand } from '@/hooks/useCommand';
import { dotted, formatNumber } from '@/lib/format';
import { describeLimit } from '@/lib/refusals/common';
import { showToast } from '@/store/toast';
import type { ProductGap } from '@contracts/authority';
import { label } from '@contracts/fields';
import { updateProduct } from '@contracts/products';

const DRUG_ID = { limit: 'name', min: 1, max: 20 };
const schema = z.object({ reg_no: label.max(DRUG_ID.max, { error: () => describeLimit(DRUG_ID) }) });

interface Props {
  products: ProductGap[];
  onClose: () => void;
}

function OneAfterAnother({ products, onClose }: Props) {
  const [place, setPlace] = useState(0);
  const { control, handleSubmit, resetField, setFocus } = useZodForm(schema, { reg_no: '' });
  const update = useCommand(updateProduct);
  const product = products[place];
  if (!product) return null;

  const { id, name } = product;
  const isLast = place === products.length - 1;
  const next = () => {
    if (isLast) return onClose();
    setPlace(place + 1);
    resetField('reg_no');
    setFocus('reg_no');
  };
  const save = handleSubmit(({ reg_no }) => update.mutate({ id, reg_no }, { onSuccess: next }));
  const leaveOut = () =>
    update.mutate(
      { id, is_medicine: false },
      {
        onSuccess: () => {
          showToast(t`${name} is no longer reported`, () => update.mutate({ id, is_medicine: true }));
          next();
        },
      },
    );

  return (
    <>
      <Row
        surface="inset"
        title={name}
        detail={dotted(product.ingredient, product.maker)}
        trailing={
          <Pill tone="accent" label={`${formatNumber(place + 1)} / ${formatNumber(products.length)}`} />
        }
      />
      <TextField
        control={control}
        name="reg_no"
        label={t`Registration number`}
        hint={t`Printed on the box after SĐK`}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <ErrorNotice error={update.error} />
      <Button label={isLast ? t`Save` : t`Save and continue`} busy={update.isPending} onPress={save} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Button look="link" label={t`Not a medicine`} disabled={update.isPending} onPress={leaveOut} />
        <Button look="link" label={t`Skip`} disabled={update.isPending} onPress={next} />
      </View>
    </>
  );
}

/** Walks through products with the keyboard staying up, so that hundreds can be numbered in a sitting. */
export function RegistrationSheet(props: Props) {
  return (
    <Sheet title={t`Enter registration numbers`} onClose={props.onClose}>
      <OneAfterAnother {...props} />
    </Sheet>
  );
}
