import { z } from 'zod';

import { createSavedStore } from '@/store/drafts';

export const useTicks = createSavedStore(
  'prescription-ticks',
  z.object({ ticked: z.array(z.string()) }),
  () => ({ ticked: [] }),
);

export function setTicked(ids: string[], on: boolean) {
  const ticked = new Set(useTicks.getState().ticked);
  ids.forEach((id) => (on ? ticked.add(id) : ticked.delete(id)));
  useTicks.setState({ ticked: [...ticked] });
}
