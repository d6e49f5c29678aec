import { useState } from 'react';

import { haptics } from '@/lib/haptics';
import { type BarcodeMatch, findByBarcode } from '@/lib/productSearch';
import { useShelf } from '@/store/shelf';
import { isGtin } from '@rules/barcode';

import { readScan, type Scan } from './readScan';
import { UnknownCodeSheet } from './UnknownCodeSheet';

export interface ScannedProduct extends BarcodeMatch {
  scan: Scan;
}

const lookUp = ({ code }: Scan) => findByBarcode(useShelf.getState().products.values(), code);

/** Turns scans into the pharmacy's products, archived ones included. Render `unknownCodeSheet`. */
export function useProductScanner(onMatch: (found: ScannedProduct) => void, onCreate?: (scan: Scan) => void) {
  const [unknown, setUnknown] = useState<Scan>();
  const close = () => setUnknown(undefined);

  const onScan = (scan: Scan) => {
    const match = lookUp(scan);
    if (match) return onMatch({ ...match, scan });
    haptics.warning();
    setUnknown(scan);
  };

  /** For Enter in a search box. True when the text was a code, false when it is a search. */
  const takeTyped = (text: string) => {
    const scan = readScan(text);
    const isCode = isGtin(scan.code) || lookUp(scan) !== undefined;
    if (isCode) onScan(scan);
    return isCode;
  };

  const create = (scan: Scan) => {
    close();
    onCreate?.(scan);
  };
  const unknownCodeSheet = unknown && (
    <UnknownCodeSheet
      key={unknown.code}
      code={unknown.code}
      onClose={close}
      onFound={(match) => onMatch({ ...match, scan: unknown })}
      onCreate={onCreate && (() => create(unknown))}
    />
  );
  return { onScan, takeTyped, unknownCodeSheet };
}

export type ProductScanner = ReturnType<typeof useProductScanner>;
