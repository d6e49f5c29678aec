import { productRefusals } from '@contracts/products';

import { wording } from './wording';

export const productWording = wording(productRefusals, {});
