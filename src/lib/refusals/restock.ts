import { restockRefusals } from '@contracts/restock';

import { wording } from './wording';

export const restockWording = wording(restockRefusals, {});
