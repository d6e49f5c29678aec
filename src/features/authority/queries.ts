import { plural, t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { create } from 'zustand';

import type { DateRange } from '@/lib/dateRange';
import { haptics } from '@/lib/haptics';
import { queryClient, refreshQueries } from '@/lib/queryClient';
import { send } from '@/lib/send';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import {
  authorityConnect,
  authorityExport,
  authorityGaps,
  authorityOverview,
  type Tally,
} from '@contracts/authority';
import type { InputOf, OutputOf } from '@contracts/contract';

// The authority itself may take half a minute over one answer.
export const AUTHORITY_TIMEOUT_MS = 90_000;

type Batch = OutputOf<typeof authorityExport>;

export interface Run extends Pick<Tally, 'pending' | 'received'> {
  total: number;
  stopping: boolean;
}

/** The export under way, if any. It goes on when its screen is left. */
export const useRun = create<Run | null>(() => null);

const updateRun = (change: Partial<Run>) => useRun.setState((run) => run && { ...run, ...change }, true);

/** Ends the export after its current batch. What is left stays pending. */
export const stopRun = () => updateRun({ stopping: true });

/** Waits as long as the authority asked, unless the user stops first. */
function pause(ms: number) {
  return new Promise<void>((resolve) => {
    const end = () => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(end, useRun.getState()?.stopping ? 0 : ms);
    const unsubscribe = useRun.subscribe(end);
  });
}

interface Job {
  request: InputOf<typeof authorityExport>;
  /** How many records it has to see through. */
  total: number;
}

async function runBatches({ request, total }: Job): Promise<Batch> {
  const senderId = () => useSession.getState().profile?.id;
  const startedBy = senderId();
  useRun.setState({ total, pending: total, received: 0, stopping: false }, true);

  let batch = await send(authorityExport, request, AUTHORITY_TIMEOUT_MS);
  let { submitted } = batch;
  while (batch.more) {
    updateRun({ pending: batch.pending, received: batch.received });
    void queryClient.invalidateQueries({ queryKey: [authorityOverview.name] });
    await pause(batch.wait_ms);
    if (useRun.getState()?.stopping || senderId() !== startedBy) break;
    batch = await send(authorityExport, { ...request, retry: false }, AUTHORITY_TIMEOUT_MS);
    submitted += batch.submitted;
  }
  return { ...batch, submitted };
}

function describeResult({ failed, pending, submitted }: Batch, { total }: Job) {
  if (submitted + total === 0) return t`Nothing new to send`;
  if (failed > 0) return plural(failed, { one: '# record failed', other: '# records failed' });
  if (pending > 0)
    return plural(pending, { one: '# record is still pending', other: '# records are still pending' });
  return t`Sent to the authority`;
}

export const useExport = () =>
  useMutation({
    mutationFn: runBatches,
    onSuccess: (result, job) => {
      haptics[result.failed > 0 ? 'warning' : 'success']();
      showToast(describeResult(result, job));
    },
    onError: haptics.warning,
    onSettled: () => {
      useRun.setState(null, true);
      void refreshQueries();
    },
  });

/** Reads the authority's units, which proves the account too, and then finds what it would refuse. */
export const useGapCheck = () =>
  useMutation({
    mutationFn: async (range: DateRange) => {
      await send(authorityConnect, {}, AUTHORITY_TIMEOUT_MS);
      return send(authorityGaps, range);
    },
    onError: haptics.warning,
  });
