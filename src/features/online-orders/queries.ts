import { useRead } from '@/hooks/useRead';
import { openOnlineOrders } from '@contracts/onlineOrders';

/** How many online orders are new, accepted or ready. */
export const useOpenOnlineOrders = () => useRead(openOnlineOrders, {}, { live: true }).data?.count ?? 0;
