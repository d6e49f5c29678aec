import { z } from 'zod';

export type Direction = 'stock-in' | 'stock-out';

const UNIT_NAMES = 'Viên Vỉ Hộp Gói Ống Lọ Chai Tuýp Túi Miếng Bình Bút Cái Cuộn Lon Thùng Bộ Liều';
export const UNITS = UNIT_NAMES.split(' ').map((name, index) => ({ id: `U${index + 1}`, name }));

const REASONS = { 'stock-in': ['supplier', 'opening-balance', 'return'], 'stock-out': ['sale-retail'] };

const required = (most: number) => z.string().min(1).max(most);

// Written apart from the app's own record form, so that a mistake there doesn't pass here.
const form = z.strictObject({
  transaction_date: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+07:00$/),
  reason: z.string(),
  reference_number: required(50),
  supplier_id: z.string().optional(),
  practice_license_code: z.string().max(50).optional(),
  note: z.string().max(500).optional(),
  items: z
    .array(
      z.strictObject({
        drug_id: required(20),
        unit_id: required(20),
        quantity: z.int().positive(),
        batch_no: required(50),
        expiry_date: z.iso.date(),
        price: z.number().nonnegative().multipleOf(0.01).optional(),
        gtin: z.string().optional(),
      }),
    )
    .min(1),
});

export interface Verdict {
  /** `Invalid` is answered at once, with a 400. The others come later, from the status call. */
  status: 'Invalid' | 'Completed' | 'REJECTED' | 'error';
  messages: string[];
}

export const COMPLETED: Verdict = { status: 'Completed', messages: [] };

/** What the strict authority makes of a record. Any 12-digit number is a registered medicine. */
export function judge(direction: Direction, body: unknown, hasOpening: boolean): Verdict {
  const { data: record, error } = form.safeParse(body);
  if (error) {
    const messages = error.issues.map(({ path }) => `Thiếu hoặc sai trường ${path.join('.')}`);
    return { status: 'Invalid', messages };
  }
  if (!REASONS[direction].includes(record.reason)) return { status: 'Invalid', messages: ['Sai lý do'] };

  const messages = record.items.flatMap(({ drug_id, unit_id }) => [
    ...(/^\d{12}$/.test(drug_id) ? [] : [`Không tìm thấy thuốc ${drug_id}`]),
    ...(UNITS.some(({ id }) => id === unit_id) ? [] : [`Không tìm thấy đơn vị tính ${unit_id}`]),
  ]);
  if (messages.length > 0) return { status: 'REJECTED', messages };
  if (direction === 'stock-out' && !hasOpening) {
    return { status: 'error', messages: ['Cơ sở chưa khai báo tồn đầu kỳ'] };
  }
  return COMPLETED;
}
