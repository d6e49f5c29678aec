const GTIN_LENGTH = 14;

export function isGtin(code: string): boolean {
  if (!/^(\d{8}|\d{12,14})$/.test(code)) return false;
  const digits = [...code.padStart(GTIN_LENGTH, '0')];
  return digits.reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 1 : 3), 0) % 10 === 0;
}

/** A valid GTIN compares as 14 digits, because scanners add and drop leading zeros. Other codes stay as typed. */
export function barcodeKey(code: string): string {
  const trimmed = code.trim();
  return isGtin(trimmed) ? trimmed.padStart(GTIN_LENGTH, '0') : trimmed;
}
