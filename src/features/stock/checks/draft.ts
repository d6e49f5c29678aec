import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createSavedStore } from '@/store/drafts';
import { LIMITS } from '@contracts/limits';

const count = z.object({
  /** How many of each pack were counted, by the pack's size. The base unit's is 1. */
  tally: z.record(z.string(), z.number()),
  counted: z.number(),
  /** The phone's figure at the moment of the count. The server measures the gap again from its ledger. */
  system: z.number(),
  at: z.string(),
});
export type Count = z.infer<typeof count>;

/** Counts by lot id. A lot that is left blank has none. */
const check = z.object({ id: z.string(), counts: z.record(z.string(), count) });
export type Check = z.infer<typeof check>;

const emptyCheck = (): Check => ({ id: randomUUID(), counts: {} });

export const useCheck = createSavedStore('stock-check', check, emptyCheck);

export const gapOf = ({ counted, system }: Count) => counted - system;

export const lotsCounted = ({ counts }: Pick<Check, 'counts'>) => Object.keys(counts).length;

export function hasRoomFor(lotId: string) {
  const draft = useCheck.getState();
  return lotId in draft.counts || lotsCounted(draft) < LIMITS.stockCheckLines;
}

export function setCount(lotId: string, latest: Count | undefined) {
  const counts = { ...useCheck.getState().counts };
  if (latest) counts[lotId] = latest;
  else delete counts[lotId];
  useCheck.setState({ counts });
}

export const startNewCheck = () => useCheck.setState(emptyCheck());

/** Brings back the counts of a check that was refused, under a new id. Any made since then win. */
export const restoreCounts = (earlier: Check['counts']) =>
  useCheck.setState(({ counts }) => ({ id: randomUUID(), counts: { ...earlier, ...counts } }));
