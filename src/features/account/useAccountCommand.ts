import { useCommand } from '@/hooks/useCommand';
import { refreshSession, refreshSessionQuietly } from '@/store/session';
import type { Contract } from '@contracts/contract';

/** Submits a `form` that changes the account. The session is refetched before `onSuccess` is called. */
export function useAccountCommand<C extends Contract>(
  contract: C,
  form: { discardDraft: () => void },
  onSuccess?: () => void,
) {
  return useCommand(contract, {
    onSuccess: async () => {
      form.discardDraft();
      await refreshSession();
      onSuccess?.();
    },
    // The server may have committed the change even though its response was lost.
    onError: refreshSessionQuietly,
  });
}
