import type { ComponentProps } from 'react';

import { readScan } from './readScan';
import { ScanButton } from './ScanButton';
import { SearchBox } from '../ui/SearchBox';

/** A search box that a camera or keyboard scanner fills with the pack's barcode. */
export function BarcodeSearchBox(box: ComponentProps<typeof SearchBox>) {
  return (
    <SearchBox
      {...box}
      onSubmitEditing={() => box.onChangeText(readScan(box.value).code)}
      trailing={
        <ScanButton tone={box.inset ? 'muted' : undefined} onScan={({ code }) => box.onChangeText(code)} />
      }
    />
  );
}
