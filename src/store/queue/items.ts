import { z } from 'zod';
import { create } from 'zustand';

import { readFolder, removeStored, writeStored } from '@/lib/storage';
import { sale } from '@contracts/sales';

// Loose, because an item is sent again exactly as it was saved, whatever a later version would have written.
const input = z.looseObject({ auth_id: z.string() });
const common = z.object({ id: z.string(), made_at: z.string() });

const queueItem = z.discriminatedUnion('command', [
  common.extend({ command: z.literal('post_sale'), input, receipt: sale }),
  common.extend({
    command: z.literal('post_stock_check'),
    input: input.extend({
      lines: z.array(z.looseObject({ lot_id: z.string(), counted: z.number(), counted_at: z.string() })),
    }),
  }),
]);
export type QueueItem = z.infer<typeof queueItem>;

interface Queue {
  /** What the server has not yet answered for, oldest first. */
  waiting: readonly QueueItem[];
  /** What the phone's copy of the stock may not show yet: all that waits, and what was answered just now. */
  unreflected: readonly QueueItem[];
  /** The ids that the server has flagged since the app opened. */
  flagged: readonly string[];
  sending: boolean;
  /** Why the last try failed, until one succeeds. */
  error: unknown;
}

/** The signed-in user's queue. */
export const useQueue = create<Queue>(() => ({
  waiting: [],
  unreflected: [],
  flagged: [],
  sending: false,
  error: null,
}));

const folderOf = (authId: string) => `queue/${authId}`;

// A key each, so that saving one item never rewrites the others or nears Android's limit for an entry.
const nameOf = (item: QueueItem) => `${folderOf(item.input.auth_id)}/${item.id}`;

const inTimeOrder = (items: QueueItem[]) =>
  items.sort((a, b) => Date.parse(a.made_at) - Date.parse(b.made_at));

export async function loadItems(authId: string): Promise<QueueItem[]> {
  const stored = Object.values(await readFolder(folderOf(authId)));
  return stored.flatMap((value) => queueItem.safeParse(value).data ?? []);
}

export const saveItem = (item: QueueItem) => writeStored(nameOf(item), item);

export const eraseItem = (item: QueueItem) => removeStored(nameOf(item));

export function listItems(items: readonly QueueItem[]) {
  useQueue.setState(({ waiting, unreflected }) => ({
    waiting: inTimeOrder([...waiting, ...items]),
    unreflected: inTimeOrder([...unreflected, ...items]),
  }));
}

export function unlistItems(list: 'waiting' | 'unreflected', items: readonly QueueItem[]) {
  const gone = new Set(items);
  useQueue.setState((queue) => ({ [list]: queue[list].filter((item) => !gone.has(item)) }));
}

export const useWaitingCount = () => useQueue(({ waiting }) => waiting.length);
