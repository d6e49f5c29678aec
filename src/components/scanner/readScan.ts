import { isGtin } from '@rules/barcode';

import { parseGs1, readGs1Date } from './gs1';

export interface Scan {
  /** What identifies the product: a GS1 code's GTIN, else the whole text. */
  code: string;
  lot_no?: string;
  expiry?: string;
}

/** What a scanner puts first to name the kind of symbol, such as `]C1` or `]d2`, and GS1's own marker. */
const PREAMBLE = /^(\][A-Za-z]\d)?\u001d?/;
const OPENING_GTIN = /^01(\d{14})(?:10|11|17|21)/;

/** A 14-digit GTIN as it is printed under an EAN-13 or EAN-8. */
const asPrinted = (gtin: string) => gtin.replace(/^0(0{5})?/, '');

/** What a camera or a keyboard-style scanner has read. */
export function readScan(scanned: string): Scan {
  const text = scanned.trim().replace(PREAMBLE, '');
  const { '01': gtin, '10': lot_no, '17': useBy, '15': bestBefore } = parseGs1(text) ?? {};
  const date = useBy ?? bestBefore;
  if (gtin) return { code: asPrinted(gtin), lot_no, expiry: date && readGs1Date(date) };

  // Keyboard-style scanners often lose the separators. The product is still certain; its lot is not.
  const opening = OPENING_GTIN.exec(text)?.[1];
  return { code: opening && isGtin(opening) ? asPrinted(opening) : text };
}
