import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRead } from '@/hooks/useRead';
import { haptics } from '@/lib/haptics';
import { submitStockCheck } from '@/store/queue';
import { type JudgedCount, lotsToRecount } from '@contracts/stockChecks';

import { type Check, restoreCounts, startNewCheck } from './draft';

export type Recounts = ReadonlyMap<string, JudgedCount>;

/** The counts that came back, whoever made them, by lot id. */
export function useRecounts(): Recounts {
  const { data } = useRead(lotsToRecount, {});
  return useMemo(() => new Map(data?.lots.map((line) => [line.lot_id, line])), [data]);
}

export function usePostCheck() {
  return useMutation({
    mutationFn: ({ id, counts }: Check) => {
      const lines = Object.entries(counts).map(([lot_id, { counted, at }]) => ({
        lot_id,
        counted,
        counted_at: at,
      }));
      // The draft ends the moment the queue has it, so that a restart can't offer it for posting again.
      return submitStockCheck({ id, lines }, startNewCheck);
    },
    onSuccess: haptics.success,
    onError: (_error, { counts }) => {
      haptics.warning();
      restoreCounts(counts);
    },
  });
}
