import { t } from '@lingui/core/macro';

import type { ProblemWords } from '@/components/importing/words';

import type { Field, ItemFields } from './reading/fields';
import type { PlanProblem } from './reading/plan';

/** Also the export's columns, in order, so the reader must know each in both languages. */
export const fieldLabels = (): Record<Field, string> => ({
  code: t`Item code`,
  name: t`Item name`,
  price: t`Unit price`,
  in_stock: t`Availability`,
  min_order_qty: t`Minimum order`,
  packing: t`Packing`,
  unit: t`Selling unit`,
  pack_size: t`Units per pack`,
  base_unit: t`Base unit`,
  ingredient: t`Active ingredient`,
  strength: t`Strength`,
  maker: t`Maker`,
  reg_no: t`Registration number`,
  barcode: t`Barcode`,
  rx: t`Prescription`,
});

/** A field as a price list holds it. */
export function cellOf(item: ItemFields, field: Field): string | number | null {
  if (field === 'in_stock') return item.in_stock ? t`In stock` : t`Out of stock`;
  if (field === 'rx') return item.rx ? t`Yes` : t`No`;
  if (field === 'reg_no' && item.reg_no && item.old_reg_no) return `${item.reg_no} (${item.old_reg_no})`;
  return item[field];
}

export const PLAN_PROBLEM_WORDS: ProblemWords<PlanProblem> = {
  repeated: (row) => t`Row ${row} is the same item. If they differ, give each its own item code.`,
  several_items: () => t`Several of your items fit this row. Add its item code, or its maker and packing.`,
  pack_fixed: () =>
    t`Pharmacies already buy this item in another pack. Give this row a new item code, or archive the old item first.`,
};
