import type { ComponentProps } from 'react';
import { Keyboard } from 'react-native';

import { ScanButton } from './ScanButton';
import type { ProductScanner } from './useProductScanner';
import { SearchBox } from '../ui/SearchBox';

type Props = ComponentProps<typeof SearchBox> & { scanner: Pick<ProductScanner, 'onScan' | 'takeTyped'> };

/** A search box with the camera's button, into which a keyboard-style scanner can also type. */
export function ScanSearchBox({ scanner, ...box }: Props) {
  return (
    <SearchBox
      trailing={<ScanButton tone={box.inset ? 'muted' : undefined} onScan={scanner.onScan} />}
      // The box keeps the focus for the next code. A browser knows only the older of these two props.
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) =>
        scanner.takeTyped(nativeEvent.text) ? box.onChangeText('') : Keyboard.dismiss()
      }
      {...box}
    />
  );
}
