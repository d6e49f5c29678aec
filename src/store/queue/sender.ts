import { t } from '@lingui/core/macro';
import { z } from 'zod';

import { refreshQueries } from '@/lib/queryClient';
import { send } from '@/lib/send';
import { renewToken } from '@/lib/supabase';
import { edge } from '@contracts/contract';
import { Refusal } from '@contracts/refusal';

import { refreshStockCopy } from '../stockCopy';
import { showToast } from '../toast';
import { eraseItem, type QueueItem, unlistItems, useQueue } from './items';

const COUNTER_WAIT_MS = 3_000;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 10_000;

export const QUEUED = { outcome: 'queued' } as const;

const answer = z.looseObject({ outcome: z.enum(['posted', 'flagged']) });
type Verdict = z.infer<typeof answer> | Refusal | typeof QUEUED;

/** Items whose author is still at the screen. Only these are sent live, and so only these can be refused. */
const watched = new Map<QueueItem, (verdict: Verdict) => void>();

function stopWatching(item: QueueItem) {
  const tell = watched.get(item);
  watched.delete(item);
  return tell;
}

/** The server's verdict on an item if it comes while a customer can be kept waiting, else `QUEUED`. */
export function watch(item: QueueItem): Promise<Verdict> {
  const timer = setTimeout(() => stopWatching(item)?.(QUEUED), COUNTER_WAIT_MS);
  return new Promise<Verdict>((resolve) => watched.set(item, resolve)).finally(() => clearTimeout(timer));
}

const isSignedOut = (error: unknown) => error instanceof Refusal && error.code === 'signed_out';

const isAboutItem = (error: unknown): error is Refusal => error instanceof Refusal && !isSignedOut(error);

/** Gives a refused item back to its author. If she has a receipt by now, or it can't be erased, it stays queued. */
async function handBack(item: QueueItem, refusal: Refusal) {
  const tell = stopWatching(item);
  if (!tell) return;
  try {
    await eraseItem(item);
  } catch {
    return tell(QUEUED);
  }
  unlistItems('waiting', [item]);
  unlistItems('unreflected', [item]);
  tell(refusal);
}

async function deliver(item: QueueItem) {
  const queued = !watched.has(item);
  try {
    const reply = await send(edge(item.command, z.unknown(), answer), { ...item.input, queued });
    // If it stays stored it is sent again after a restart, and the server gives the same answer.
    await eraseItem(item).catch(() => undefined);
    if (reply.outcome === 'flagged') {
      useQueue.setState(({ flagged }) => ({ flagged: [...flagged, item.id] }));
      showToast(t`Some offline work couldn't be posted. It is kept for the owner to review.`);
    }
    unlistItems('waiting', [item]);
    stopWatching(item)?.(reply);
  } catch (error) {
    if (queued || !isAboutItem(error)) throw error;
    await handBack(item, error);
  }
}

/** Sends all that waits, one at a time. An item that the server won't even flag stays, and holds up no other. */
async function deliverAll() {
  const stuck = new Map<QueueItem, Refusal>();
  const isDue = (item: QueueItem) => !stuck.has(item);
  for (let item; (item = useQueue.getState().waiting.find(isDue));) {
    try {
      await deliver(item);
    } catch (error) {
      if (!isAboutItem(error)) throw error;
      stuck.set(item, error);
    }
  }
  const [refusal] = stuck.values();
  if (refusal) throw refusal;
}

/** What has been answered goes on counting against stock until the phone's copy is sure to include it. */
async function reflectAnswers() {
  const { waiting, unreflected } = useQueue.getState();
  const unanswered = new Set(waiting);
  const answered = unreflected.filter((item) => !unanswered.has(item));
  if (!answered.length) return;
  void refreshQueries();
  await refreshStockCopy();
  unlistItems('unreflected', answered);
}

let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

function retryLater() {
  clearTimeout(retry);
  retry = setTimeout(sendWaiting, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
}

/** Sends now, without waiting out the back-off. */
export async function sendWaiting() {
  if (useQueue.getState().sending) return;
  useQueue.setState({ sending: true });
  clearTimeout(retry);
  let error: unknown = null;
  try {
    while (useQueue.getState().waiting.length) await deliverAll();
  } catch (failure) {
    error = failure;
    [...watched.keys()].forEach((item) => stopWatching(item)?.(QUEUED));
    if (isSignedOut(failure)) renewToken();
    retryLater();
  }
  useQueue.setState({ sending: false, error });
  await reflectAnswers().then(() => {
    if (!error) failures = 0;
  }, retryLater);
}
