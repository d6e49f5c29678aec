import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { haptics } from '@/lib/haptics';
import { refreshQueries } from '@/lib/queryClient';
import { showToast } from '@/store/toast';

import type { PreviewLine } from './lines';

/** One request. It is sent again when its reply is lost, so that must do no harm. */
export type Batch = () => Promise<unknown>;

/** What the preview showed when the import began, however the data changes afterwards. */
interface Job {
  batches: Batch[];
  lines: PreviewLine[];
  facts: ReactNode;
}

/** Sends batches in order. After a failure it goes on from the one that failed. */
export function useBatches() {
  const [sent, setSent] = useState(0);
  const navigation = useNavigation();
  const { variables, status, error, mutate, reset } = useMutation({
    mutationFn: async ({ batches, from }: Job & { from: number }) => {
      for (let next = from; next < batches.length; next++) {
        setSent(next);
        await batches[next]?.();
      }
    },
    gcTime: 0,
    onSuccess: () => haptics.success(),
    onError: () => {
      haptics.warning();
      if (!navigation.isFocused()) showToast(t`The import stopped. Import the same file again to finish it.`);
    },
    onSettled: () => void refreshQueries(),
  });

  const run = variables && {
    ...variables,
    sent,
    status,
    error,
    resume: () => mutate({ ...variables, from: sent }),
    giveUp: reset,
  };
  return { run, start: (job: Job) => mutate({ ...job, from: 0 }) };
}

export type Run = NonNullable<ReturnType<typeof useBatches>['run']>;
