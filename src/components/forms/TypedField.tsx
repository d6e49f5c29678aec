import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { Bound } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextField';
import type { TypedKind } from './typedFields';
import { Text } from '../ui/Text';

/** Money, a count, a percent or a date. It shows how it reads the text, and tidies it only once left. */
export function TypedField<Values extends FieldValues, Parsed, Value>({
  control,
  name,
  kind,
  ...box
}: Bound<Values, Parsed> & TextBoxProps & { kind: TypedKind<Value> }) {
  const {
    field: { ref, value: held, onChange },
    fieldState,
  } = useController({ control, name });
  const [editing, setEditing] = useState(false);
  const text: string = held ?? '';
  const { value, problem } = kind.read(text);
  const untidy = value !== undefined && kind.write(value) !== text;
  const complaint = problem && text.trim() && !editing ? kind.explain(problem) : undefined;

  return (
    <TextBox
      ref={ref}
      value={text}
      autoCapitalize="none"
      autoCorrect={false}
      {...kind.keyboard}
      // Beside the text and not under it, so that nothing moves under a finger when the field is left.
      trailing={
        <Text variant="detail">
          {untidy && editing && !box.compact ? `= ${kind.echo(value)}` : kind.suffix}
        </Text>
      }
      {...box}
      error={fieldState.error?.message ?? complaint ?? box.error}
      onChangeText={(typed) => {
        onChange(typed);
        box.onChangeText?.(typed);
      }}
      onFocus={() => setEditing(true)}
      onBlur={(event) => {
        setEditing(false);
        if (untidy) onChange(kind.write(value));
        box.onBlur?.(event);
      }}
    />
  );
}
