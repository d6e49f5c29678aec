import { today } from '@/lib/clock';

import { useClock } from './useClock';

/** Today in Vietnam. Rendering is memoized, so a component that called `today()` would miss midnight. */
export const useToday = () => useClock(today);
