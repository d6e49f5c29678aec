import { useIsOwner } from '@/store/session';
import { flaggedWork } from '@contracts/queue';

import { usePagedRead } from './useRead';

/** Flagged work that awaits an owner. For staff it stays unloaded. */
export const useOpenFlags = () => usePagedRead(flaggedWork, { status: 'open' }, { enabled: useIsOwner() });
