import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { type TextBoxProps, TextField } from '@/components/forms/TextField';

import type { ItemControl } from './itemForm';

const MAX_SINGLE_LINE_LENGTH = 28;

// The value is one line of text, so the return key closes the keyboard and inserts no line break.
const MULTILINE_PROPS = { multiline: true, returnKeyType: 'done', submitBehavior: 'blurAndSubmit' } as const;

interface Props extends TextBoxProps {
  control: ItemControl;
  name: 'name' | 'ingredient' | 'strength' | 'maker' | 'packing';
}

/** Multiline if the initial value is longer than one line. Switching modes during typing would drop the focus. */
export function WrappingTextField({ control, name, ...boxProps }: Props) {
  const value = useWatch({ control, name });
  const [isMultiline] = useState(value.length > MAX_SINGLE_LINE_LENGTH);
  return <TextField control={control} name={name} {...(isMultiline && MULTILINE_PROPS)} {...boxProps} />;
}
