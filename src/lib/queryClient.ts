import { QueryClient } from '@tanstack/react-query';

import { Refusal } from '@contracts/refusal';

const KEEP_UNUSED_MS = 30 * 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEEP_UNUSED_MS,
      retry: (failures, error) => failures < 1 && !(error instanceof Refusal),
    },
    // A command fails at once when offline; it must never fire by itself later.
    mutations: { networkMode: 'always' },
  },
});

/**
 * Refetches the active queries after a write. `invalidateQueries` alone reuses a query's initial request
 * if it is in flight, and that response may predate the write.
 */
export async function refreshQueries() {
  await queryClient.cancelQueries({ type: 'active', predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries();
}
