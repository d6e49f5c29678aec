import { saleRefusals } from '@contracts/sales';

import { wording } from './wording';

export const saleWording = wording(saleRefusals, {});
