import { t } from '@lingui/core/macro';

import { productRefusals } from '@contracts/products';

import { wording } from './wording';

export const productWording = wording(productRefusals, {
  barcode_taken: ({ barcode, name }) => t`The barcode ${barcode} already belongs to ${name}.`,
  unit_fixed: ({ unit }) => t`Stock has been recorded in ${unit}, so the unit can't change.`,
  product_in_use: () => t`This product is in your records, so it can only be archived.`,
  correction_unchanged: () => t`Change the lot number or the expiry first.`,
  correction_blank: () => t`A medicine's lot number and expiry can be corrected, but not erased.`,
  correction_of_empty_lot: () => t`This lot has no stock left to correct.`,
  correction_of_reserved_lot: () =>
    t`An online order holds part of this lot. Complete or reject that order first.`,
});
