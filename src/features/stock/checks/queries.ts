import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRead } from '@/hooks/useRead';
import { haptics } from '@/lib/haptics';
import { submitStockCheck, useQueue } from '@/store/queue';
import { type JudgedCount, lotsToRecount } from '@contracts/stockChecks';

import { type Check, restoreCounts, startNewCheck } from './draft';

export type Recounts = ReadonlyMap<string, JudgedCount>;

/** The counts that came back, whoever made them, by lot id. A recount that waits in the queue settles one. */
export function useRecounts(): Recounts {
  const { data } = useRead(lotsToRecount, {});
  const waiting = useQueue((queue) => queue.waiting);
  return useMemo(() => {
    const recounts = new Map(data?.lots.map((line) => [line.lot_id, line]));
    for (const { command, input } of waiting) {
      if (command === 'post_stock_check') input.lines.forEach(({ lot_id }) => recounts.delete(lot_id));
    }
    return recounts;
  }, [data, waiting]);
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
