import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { t } from '@lingui/core/macro';
import { type ComponentType, createContext, type Ref, use } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { color, typeScale } from '@/theme/tokens';

export const InsideSheet = createContext(false);

export interface InputProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
}

// It forwards the same native input, but types its ref as gesture-handler's wrapper.
const SheetInput = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * Android has no `numbers-and-punctuation` keyboard. `visible-password` is its equivalent: it has a digit
 * row, and turns off the Telex composition that would rewrite the letters in `1tr2`.
 */
function resolveKeyboardType(keyboardType: InputProps['keyboardType']) {
  const needsFallback = Platform.OS === 'android' && keyboardType === 'numbers-and-punctuation';
  return needsFallback ? 'visible-password' : keyboardType;
}

/** The bare text input. In a sheet on a phone it is the sheet's own, which lifts the sheet above the keyboard. */
export function Input({ style, keyboardType, ...rest }: InputProps) {
  const Native = use(InsideSheet) && Platform.OS !== 'web' ? SheetInput : TextInput;
  return (
    <Native
      placeholderTextColor={color.muted}
      cursorColor={color.accent}
      keyboardType={resolveKeyboardType(keyboardType)}
      // The button above an iOS number pad is labelled in English by default.
      inputAccessoryViewButtonLabel={rest.returnKeyType === 'next' ? t`Next` : t`Done`}
      style={[typeScale.input, { color: color.ink, minWidth: 0, padding: 0 }, style]}
      {...rest}
    />
  );
}
