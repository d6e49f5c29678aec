import { type ComponentProps, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { TYPING_PAUSE_MS } from '@/hooks/useDebounced';

import { ScanButton } from './ScanButton';
import type { ProductScanner } from './useProductScanner';
import { SearchBox } from '../ui/SearchBox';

type Props = ComponentProps<typeof SearchBox> & { scanner: Pick<ProductScanner, 'onScan' | 'takeTyped'> };

/**
 * A search box with the camera's button, into which a keyboard-wedge scanner can also type. Text that starts
 * with a digit is debounced, so that a scan triggers no search.
 */
export function ScanSearchBox({ scanner, value, onChangeText, ...box }: Props) {
  const [pendingText, setPendingText] = useState<string>();
  const commitText = (text: string) => {
    setPendingText(undefined);
    onChangeText(text);
  };

  // Pending text is discarded when the parent clears `value`.
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value === '') setPendingText(undefined);
  }

  const commitPendingText = useEffectEvent(commitText);
  useEffect(() => {
    if (pendingText === undefined) return;
    const timer = setTimeout(() => commitPendingText(pendingText), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <SearchBox
      value={pendingText ?? value}
      onChangeText={(text) => (/^\d/.test(text) ? setPendingText(text) : commitText(text))}
      trailing={<ScanButton tone={box.inset ? 'muted' : undefined} onScan={scanner.onScan} />}
      // The box keeps the focus for the next code. A browser knows only the older of these two props.
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) =>
        scanner.takeTyped(nativeEvent.text) ? commitText('') : Keyboard.dismiss()
      }
      {...box}
    />
  );
}
