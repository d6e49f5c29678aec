import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { TextBox, type TextBoxProps } from '@/components/forms/TextField';
import { TypedField } from '@/components/forms/TypedField';
import { WHOLE } from '@/components/forms/typedFields';
import { UnitField } from '@/components/products/UnitField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import type { FixedParts, ItemControl } from './itemForm';
import { WrappingTextField } from './WrappingTextField';
import { openItemEditor } from '../links';

const Locked = (box: TextBoxProps) => <TextBox readOnly icon="lock-closed-outline" {...box} />;

export function PackCard({ control, fixed }: { control: ItemControl; fixed: FixedParts }) {
  const id = useWatch({ control, name: 'id' });
  const unit = { label: t`Selling unit` };
  const size = { label: t`Holds`, className: 'flex-1' };
  const baseUnit = { label: t`Base unit`, className: 'flex-1' };

  return (
    <Card title={t`Pack`}>
      {fixed ? (
        <Locked {...unit} value={fixed.unit} />
      ) : (
        <UnitField {...unit} control={control} name="unit" />
      )}
      <View className="flex-row gap-2">
        {fixed?.pack_size ? (
          <Locked {...size} value={WHOLE.write(fixed.pack_size)} />
        ) : (
          <TypedField {...size} control={control} name="pack_size" kind={WHOLE} />
        )}
        {fixed?.base_unit ? (
          <Locked {...baseUnit} value={fixed.base_unit} />
        ) : (
          <UnitField {...baseUnit} control={control} name="base_unit" />
        )}
      </View>
      <Text variant="detail">
        {fixed
          ? t`Pharmacies already count their stock by this pack, so its size is fixed.`
          : t`Such as a hộp of 100 viên. It is fixed once a pharmacy uses the item.`}
      </Text>
      {fixed && (
        <Button
          small
          look="tinted"
          icon="add"
          label={t`Add another pack size`}
          onPress={() => openItemEditor({ like: id })}
        />
      )}
      <WrappingTextField
        control={control}
        name="packing"
        label={t`Packing as printed`}
        hint={t`Such as Hộp 10 vỉ x 10 viên.`}
      />
    </Card>
  );
}
