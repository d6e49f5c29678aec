import { useState } from 'react';

import { haptics } from '@/lib/haptics';
import { type BarcodeMatch, findProductByBarcode, searchProducts } from '@/lib/productSearch';
import { useShelf } from '@/store/shelf';

import { readScan, type Scan } from './readScan';
import { UnknownCodeSheet } from './UnknownCodeSheet';

interface ScannedProduct extends BarcodeMatch {
  scan: Scan;
}

const ONE_WORD_WITH_DIGITS = /^\S*\d{4}\S*$/;

const lookUp = ({ code }: Scan) => findProductByBarcode(useShelf.getState().products, code);

/** A lot or registration number looks like a code too, but searching for it finds something. */
const isUnknownCode = ({ code }: Scan) =>
  ONE_WORD_WITH_DIGITS.test(code) && !searchProducts([...useShelf.getState().products.values()], code).length;

/** Turns scans into the pharmacy's products, archived ones included. Render `unknownCodeSheet`. */
export function useProductScanner(onMatch: (found: ScannedProduct) => void, onCreate?: (scan: Scan) => void) {
  const [unknown, setUnknown] = useState<Scan>();
  const close = () => setUnknown(undefined);

  const handleLookup = (scan: Scan, match: BarcodeMatch | undefined) => {
    if (match) return onMatch({ ...match, scan });
    haptics.warning();
    setUnknown(scan);
  };
  const onScan = (scan: Scan) => handleLookup(scan, lookUp(scan));

  /** For Enter in a search box. True when the text was a code, false when it is a search. */
  const takeTyped = (text: string) => {
    const scan = readScan(text);
    const match = lookUp(scan);
    const isCode = match !== undefined || isUnknownCode(scan);
    if (isCode) handleLookup(scan, match);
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
