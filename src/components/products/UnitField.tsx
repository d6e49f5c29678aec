import { t } from '@lingui/core/macro';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { Bound, FrameProps } from '../forms/FieldFrame';
import { PickerTrigger } from '../forms/PickerField';
import { TextField } from '../forms/TextField';
import { Icon } from '../ui/Icon';

const USUAL_UNITS = 'viên vỉ hộp gói ống chai lọ tuýp túi miếng cái cuộn bộ hũ lon thùng'.split(' ');

/** A unit: picked from the usual ones, or typed when the pharmacy has its own word. */
export function UnitField<Values extends FieldValues, Parsed>({
  label = t`Unit`,
  ...bound
}: Bound<Values, Parsed> & Partial<FrameProps>) {
  const { field } = useController({ control: bound.control, name: bound.name });
  return (
    <TextField
      {...bound}
      label={label}
      autoCapitalize="none"
      selectTextOnFocus
      trailing={
        <View className="-mr-2.5">
          <PickerTrigger
            label={t`Usual units`}
            choices={USUAL_UNITS.map((unit) => ({ value: unit, label: unit }))}
            value={USUAL_UNITS.find((unit) => unit === field.value)}
            onChange={field.onChange}
          >
            <View className="h-11 w-11 items-center justify-center">
              <Icon name="chevron-down" tone="muted" size={18} />
            </View>
          </PickerTrigger>
        </View>
      }
    />
  );
}
