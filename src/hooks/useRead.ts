import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import type { z } from 'zod';

import { send } from '@/lib/send';
import type { Contract, Cursor, InputOf, OutputOf } from '@contracts/contract';

const LIVE_REFRESH_MS = 30_000;

interface ReadOptions {
  enabled?: boolean;
  /** Also refresh every 30 s while the app is in front. */
  live?: boolean;
  /** Keep the last result on screen while another input loads, as a search does. */
  keepPrevious?: boolean;
}

/** What `Loaded` and `RowList` need in order to draw a read's states. */
export interface ReadState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
  loadMore?: () => void;
}

function useQueryOptions({ enabled, live, keepPrevious }: ReadOptions) {
  return {
    enabled,
    // A covered screen stops listening, and so refetches when it is in front again.
    subscribed: useIsFocused(),
    refetchInterval: live ? LIVE_REFRESH_MS : undefined,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

export function useRead<C extends Contract>(contract: C, input: InputOf<C>, options: ReadOptions = {}) {
  return useQuery<OutputOf<C>>({
    queryKey: [contract.name, input],
    queryFn: () => send(contract, input),
    ...useQueryOptions(options),
  });
}

interface Page<Row> {
  rows: Row[];
  next: Cursor | null;
}

/** Reads a `pagedRpc`. `data` is every row loaded so far. */
export function usePagedRead<Input extends object, Row>(
  contract: Contract<z.ZodType<unknown, Input>, z.ZodType<Page<Row>>>,
  filter: NoInfer<Input>,
  options: ReadOptions = {},
) {
  const { data, error, isPaused, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: [contract.name, 'pages', filter],
    queryFn: ({ pageParam }): Promise<Page<Row>> => send(contract, { ...filter, after: pageParam }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: ({ next }) => next,
    ...useQueryOptions(options),
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  const loadMore = () => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { data: rows, error, isPaused, isFetching, refetch, loadMore };
}
