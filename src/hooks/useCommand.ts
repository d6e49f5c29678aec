import { useMutation } from '@tanstack/react-query';

import { haptics } from '@/lib/haptics';
import { refreshQueries } from '@/lib/queryClient';
import { send } from '@/lib/send';
import { refreshSessionQuietly } from '@/store/session';
import type { Contract, InputOf, OutputOf } from '@contracts/contract';
import { commonRefusals, refusedAs } from '@contracts/refusal';

interface CommandOptions<C extends Contract> {
  /** Overrides the default response timeout of `send`. */
  timeoutMs?: number;
  /** The command stays pending until this has finished. */
  onSuccess?: (result: OutputOf<C>, input: InputOf<C>) => unknown;
  onError?: (error: Error, input: InputOf<C>) => unknown;
}

/** Sends a command, then refreshes whatever is on screen: a refusal often means that it was out of date. */
export function useCommand<C extends Contract>(
  contract: C,
  { timeoutMs, onSuccess, onError }: CommandOptions<C> = {},
) {
  return useMutation<OutputOf<C>, Error, InputOf<C>>({
    mutationFn: (input) => send(contract, input, timeoutMs),
    onSuccess: (result, input) => {
      haptics.success();
      return onSuccess?.(result, input);
    },
    onError: (error, input) => {
      haptics.warning();
      if (refusedAs(error, commonRefusals, 'forbidden')) refreshSessionQuietly();
      return onError?.(error, input);
    },
    onSettled: () => void refreshQueries(),
  });
}
