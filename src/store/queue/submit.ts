import { z } from 'zod';

import { now } from '@/lib/clock';
import { isOnline } from '@/lib/network';
import { refreshQueries } from '@/lib/queryClient';
import type { InputOf } from '@contracts/contract';
import { parseOrRefuse, Refusal } from '@contracts/refusal';
import { postSale, type Sale } from '@contracts/sales';
import { postStockCheck } from '@contracts/stockChecks';

import { refreshSessionQuietly, useSession } from '../session';
import { listItems, type QueueItem, saveItem, useQueue } from './items';
import { whenQueueOpen } from './lifecycle';
import { QUEUED, sendWaiting, watch } from './sender';

function author() {
  const { login, pharmacy } = useSession.getState();
  if (!login || !pharmacy) throw new Refusal('forbidden');
  return { auth_id: login.auth_id, pharmacy_id: pharmacy.id };
}

/** Saves first, then sends. It throws only when nothing has been recorded and nothing will be. */
async function submit<Output>(
  item: QueueItem,
  output: z.ZodType<Output>,
  onSaved?: () => void,
): Promise<Output | typeof QUEUED> {
  await whenQueueOpen();
  if (useQueue.getState().waiting.some(({ id }) => id === item.id)) {
    throw new Refusal('id_reused', { id: item.id });
  }
  await saveItem(item).catch(() => Promise.reject(new Refusal('not_saved')));
  if (item.input.auth_id !== useSession.getState().login?.auth_id) return QUEUED;

  onSaved?.();
  listItems([item]);
  const answered = isOnline() ? watch(item) : QUEUED;
  void sendWaiting();
  const verdict = await answered;
  if (verdict instanceof Refusal) {
    // A refusal usually means that the phone's stock, prices or session are out of date.
    void refreshQueries();
    refreshSessionQuietly();
    throw verdict;
  }
  return verdict.outcome === 'queued' ? verdict : z.parse(output, verdict);
}

/** `receipt` is the sale as the phone worked it out, which is shown for as long as it waits. */
export async function submitSale(receipt: Sale, onSaved: () => void) {
  const input = { ...parseOrRefuse(postSale.input, receipt), ...author() };
  return submit(
    { command: 'post_sale', id: receipt.id, made_at: receipt.at, input, receipt },
    postSale.output,
    onSaved,
  );
}

export async function submitStockCheck(counts: InputOf<typeof postStockCheck>, onSaved: () => void) {
  const input = { ...parseOrRefuse(postStockCheck.input, counts), ...author() };
  return submit(
    { command: 'post_stock_check', id: input.id, made_at: now().toISOString(), input },
    postStockCheck.output,
    onSaved,
  );
}
