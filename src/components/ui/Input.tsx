import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, createContext, type Ref, use } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { color, typeScale } from '@/theme/tokens';

export const InsideSheet = createContext(false);

export interface InputProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
}

// It forwards the same native input, but types its ref as gesture-handler's wrapper.
const SheetInput = BottomSheetTextInput as ComponentType<InputProps>;

/** The bare text input. In a sheet on a phone it is the sheet's own, which lifts the sheet above the keyboard. */
export function Input({ style, ...rest }: InputProps) {
  const Native = use(InsideSheet) && Platform.OS !== 'web' ? SheetInput : TextInput;
  return (
    <Native
      placeholderTextColor={color.muted}
      cursorColor={color.accent}
      style={[typeScale.input, { color: color.ink, minWidth: 0, padding: 0 }, style]}
      {...rest}
    />
  );
}
