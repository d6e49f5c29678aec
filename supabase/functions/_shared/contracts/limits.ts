/** The SQL domains in the base migration hold the same figures, and the server's answer is final. */
export const LIMITS = {
  documentLines: 500,
  stockCheckLines: 10_000,
  quantity: 1_000_000,
  unitPrice: 1_000_000_000,
  amount: 1_000_000_000_000,
  tierPercent: 50,
  nameLength: 200,
  textLength: 1_000,
  requestBytes: 2 * 1024 * 1024,
  importBytes: 10 * 1024 * 1024,
  importUnpackedBytes: 100 * 1024 * 1024,
  importRows: 50_000,
  reportDays: 366,
  reportProducts: 1_000,
} as const;
