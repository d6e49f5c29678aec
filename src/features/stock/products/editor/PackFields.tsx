import { t } from '@lingui/core/macro';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { TypedField } from '@/components/forms/TypedField';
import { MONEY, WHOLE } from '@/components/forms/typedFields';
import { UnitField } from '@/components/products/UnitField';
import { BarcodeField } from '@/components/scanner/BarcodeField';
import { Card } from '@/components/ui/Card';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { showToast } from '@/store/toast';
import { MOST_PACKS } from '@contracts/products';

import type { ProductControl } from './productForm';

export function PackFields({ control }: { control: ProductControl }) {
  const { fields, append, remove, insert } = useFieldArray({ control, name: 'packs' });
  const [unit, packs] = useWatch({ control, name: ['unit', 'packs'] });

  const removePack = (place: number) => {
    const removed = packs[place];
    remove(place);
    showToast(t`Pack removed`, removed && (() => insert(place, removed)));
  };

  return (
    <>
      {fields.map(({ id }, place) => {
        const number = place + 1;
        const title = t`Pack ${number}`;
        return (
          <Card
            key={id}
            role="group"
            aria-label={title}
            title={title}
            action={
              <RoundButton
                icon="trash-outline"
                tone="muted"
                label={t`Remove pack`}
                onPress={() => removePack(place)}
              />
            }
          >
            <View className="flex-row gap-2">
              <UnitField control={control} name={`packs.${place}.name`} className="flex-1" />
              <TypedField
                control={control}
                name={`packs.${place}.size`}
                kind={WHOLE}
                label={t`Holds`}
                trailing={<Text variant="detail">{unit}</Text>}
                className="flex-1"
              />
            </View>
            <TypedField control={control} name={`packs.${place}.price`} kind={MONEY} label={t`Pack price`} />
            <BarcodeField control={control} name={`packs.${place}.barcode`} />
          </Card>
        );
      })}
      {fields.length < MOST_PACKS && (
        <Row
          surface="card"
          leading={<Tile icon="add" />}
          title={t`Add a pack`}
          detail={t`A strip or a box, with its own price and barcode`}
          onPress={() => append({ name: '', size: '', price: '', barcode: '' })}
        />
      )}
    </>
  );
}
