import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { font } from '@/theme/tokens';

import { type Bound, FieldFrame, type FrameProps } from './FieldFrame';
import { useNextKey } from './Fields';
import { Icon, type IconName } from '../ui/Icon';
import { Input, type InputProps } from '../ui/Input';

export interface TextBoxProps extends FrameProps, InputProps {
  icon?: IconName;
  trailing?: ReactNode;
}

const ROOMY = { flex: 1, minHeight: 50 };
const COMPACT = { flex: 1, minHeight: 44, paddingTop: 12, fontFamily: font.semibold, fontSize: 15 };
const MULTILINE = { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' } as const;

/** A labelled text input that isn't part of a form. */
export function TextBox({
  label,
  hint,
  error,
  compact,
  className,
  icon,
  trailing,
  ref,
  style,
  ...input
}: TextBoxProps) {
  const [focused, setFocused] = useState(false);
  const own = useRef<TextInput>(null);
  const goToNext = useNextKey(own);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => own.current);

  return (
    <FieldFrame {...{ label, hint, error, compact, className, focused }}>
      {icon && <Icon name={icon} tone="muted" />}
      <Input
        ref={own}
        aria-label={label}
        {...(!input.multiline && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: goToNext,
        })}
        {...input}
        style={[compact ? COMPACT : ROOMY, input.multiline && MULTILINE, style]}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
      />
      {trailing}
    </FieldFrame>
  );
}

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...box
}: Bound<Values, Parsed> & TextBoxProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      {...box}
      error={fieldState.error?.message ?? box.error}
    />
  );
}
