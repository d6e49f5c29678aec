import { createContext, type ReactNode, type RefObject, use, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';

type InputRef = RefObject<TextInput | null>;

const FieldOrder = createContext<{ inputs: Set<InputRef>; onSubmit?: () => void } | null>(null);

/** Makes the keyboard's next key walk through the fields inside. After the last it calls `onSubmit`. */
export function Fields({ onSubmit, children }: { onSubmit?: () => void; children: ReactNode }) {
  const [inputs] = useState(() => new Set<InputRef>());
  return <FieldOrder value={{ inputs, onSubmit }}>{children}</FieldOrder>;
}

/** Joins the surrounding `Fields`, and returns what this field's next key does. */
export function useNextKey(input: InputRef) {
  const { inputs, onSubmit } = use(FieldOrder) ?? {};
  useEffect(() => {
    inputs?.add(input);
    return () => void inputs?.delete(input);
  }, [inputs, input]);

  return () => {
    const order = [...(inputs ?? [])];
    const next = order[order.indexOf(input) + 1]?.current;
    if (next) return next.focus();
    input.current?.blur();
    onSubmit?.();
  };
}
