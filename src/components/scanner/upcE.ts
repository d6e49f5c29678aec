// `$02` is the second group, so that a digit can follow it.
const SHORTENINGS = [
  [/^0?(\d{3})([0-2])0000(\d{3})(\d)$/, '$1$3$2$4'],
  [/^0?(\d{4})00000(\d\d)(\d)$/, '$1$023$3'],
  [/^0?(\d{5})00000(\d)(\d)$/, '$1$024$3'],
  [/^0?(\d{6})0000([5-9]\d)$/, '$1$2'],
] as const;

/** The eight digits printed under a UPC-E. Phones report those, and a browser the long GTIN they stand for. */
export function printedUpcE(code: string): string {
  const [long, short] = SHORTENINGS.find(([shape]) => shape.test(code)) ?? [];
  return long && short ? code.replace(long, short) : code;
}
