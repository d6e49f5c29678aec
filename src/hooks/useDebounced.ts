import { useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 150;

/** Returns `value` once it has been unchanged for `TYPING_PAUSE_MS`. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
