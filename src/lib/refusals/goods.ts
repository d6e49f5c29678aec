import { goodsRefusals } from '@contracts/goods';

import { wording } from './wording';

export const goodsWording = wording(goodsRefusals, {});
