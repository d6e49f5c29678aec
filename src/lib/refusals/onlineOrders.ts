import { onlineOrderRefusals } from '@contracts/onlineOrders';

import { wording } from './wording';

export const onlineOrderWording = wording(onlineOrderRefusals, {});
