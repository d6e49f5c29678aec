import { t } from '@lingui/core/macro';

import { goodsOutRefusals } from '@contracts/goodsOut';

import { wording } from './wording';

export const goodsOutWording = wording(goodsOutRefusals, {
  lot_short: () => t`A lot has less unreserved stock than you are taking out.`,
});
