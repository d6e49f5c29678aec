import { t } from '@lingui/core/macro';
import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { color } from '@/theme/tokens';

import { type Bound, FieldFrame, type FrameProps } from './FieldFrame';
import { Button } from '../ui/Button';
import type { Choice } from '../ui/choice';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface PickerProps<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const UNSEEN_COVER = { position: 'absolute', width: '100%', height: '100%', opacity: 0 } as const;

/** Opens the platform's picker from a face of our own: a wheel in a sheet on iOS, the system's list elsewhere. */
export function PickerTrigger<Value extends string>({
  label,
  choices,
  value,
  onChange,
  children,
}: PickerProps<Value> & { children: ReactNode }) {
  const [open, setOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker<Value | ''>
      aria-label={label}
      // The native pickers do not read `aria-label`.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={(picked) => picked && onChange(picked)}
      style={isWheel ? undefined : UNSEEN_COVER}
      itemStyle={{ color: color.ink }}
    >
      {!value && <Picker.Item value="" label={t`Choose…`} />}
      {choices.map((choice) => (
        <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        {children}
        {picker}
      </View>
    );
  }
  return (
    <>
      <Touch accessibilityHint={label} onPress={() => setOpen(true)}>
        {children}
      </Touch>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {picker}
          <Button label={t`Done`} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

export function PickerField<Values extends FieldValues, Parsed>({
  control,
  name,
  choices,
  className,
  ...frame
}: Bound<Values, Parsed> & FrameProps & { choices: readonly Choice<string>[] }) {
  const { field, fieldState } = useController({ control, name });
  const chosen = choices.find(({ value }) => value === field.value);
  return (
    <View className={className}>
      <PickerTrigger label={frame.label} choices={choices} value={chosen?.value} onChange={field.onChange}>
        <FieldFrame {...frame} error={fieldState.error?.message}>
          <Text
            variant={frame.compact ? 'row' : 'input'}
            tone={chosen ? 'ink' : 'muted'}
            className={frame.compact ? 'flex-1 pb-1.5 pt-[17px]' : 'flex-1'}
          >
            {chosen?.label ?? t`Choose…`}
          </Text>
          <Icon name="chevron-down" tone="muted" size={18} />
        </FieldFrame>
      </PickerTrigger>
    </View>
  );
}
