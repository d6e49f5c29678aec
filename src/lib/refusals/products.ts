import { t } from '@lingui/core/macro';

import { productRefusals } from '@contracts/products';

import { wording } from './wording';

export const productWording = wording(productRefusals, {
  barcode_taken: ({ barcode, name }) => t`The barcode ${barcode} already belongs to ${name}.`,
  unit_fixed: ({ unit }) => t`Stock has been recorded in ${unit}, so the unit can't change.`,
  product_in_use: () => t`This product is in your records, so it can only be archived.`,
});
