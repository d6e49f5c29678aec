import { countPurchaseOrders } from '@contracts/orders';

import { useRead } from './useRead';

/** How many of the purchase orders that the user may list are in each state, `to_receive` and `open`. */
export const useOrderCounts = () => useRead(countPurchaseOrders, {}, { live: true }).data;
