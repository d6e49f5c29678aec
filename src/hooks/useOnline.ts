import { useSyncExternalStore } from 'react';

import { isOnline, onConnectionChange } from '@/lib/network';

export const useOnline = () => useSyncExternalStore(onConnectionChange, isOnline);
