import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore, useStore } from 'zustand';

import { dropDraft, readDraft, saveDraft } from '@/store/drafts';

import { draftLine, type Line } from './line';

const head = z.object({
  opening: z.boolean(),
  supplier_name: z.string(),
  tax_code: z.string(),
  invoice_no: z.string(),
});
export type Head = z.infer<typeof head>;

const receiptDraft = z.object({
  id: z.string(),
  order_id: z.string().optional(),
  head,
  lines: z.array(draftLine),
});
export type Draft = z.infer<typeof receiptDraft>;

const nameFor = (orderId?: string) => `goods-in/${orderId ?? 'new'}`;

export const savedDraft = (orderId?: string) => readDraft(nameFor(orderId), receiptDraft);

export const forgetDraft = (orderId?: string) => dropDraft(nameFor(orderId));

/**
 * A Goods In being filled in, saved with its id on every change. The head and each open line are small forms
 * of their own that write here, so a keystroke costs as little with 200 lines as with one.
 */
export function openDraft(order_id: string | undefined, firstLines: () => Line[]) {
  const fresh = (): Draft => ({
    id: randomUUID(),
    order_id,
    head: { opening: false, supplier_name: '', tax_code: '', invoice_no: '' },
    lines: firstLines(),
  });
  const store = createStore(() => savedDraft(order_id) ?? fresh());
  const stopSaving = store.subscribe((draft) => saveDraft(nameFor(order_id), draft));

  const setLines = (change: (lines: Line[]) => Line[]) =>
    store.setState(({ lines }) => ({ lines: change(lines) }));
  const replace = (key: string, change: (line: Line) => Line) =>
    setLines((lines) => lines.map((line) => (line.key === key ? change(line) : line)));

  return {
    ...store,
    setLines,
    /** For what a line's own fields report, and for how it is shown. */
    patch: (key: string, part: Partial<Line>) => replace(key, (line) => ({ ...line, ...part })),
    /** For any other change to a line. */
    revise: (key: string, edit: (line: Line) => Line) =>
      replace(key, (line) => ({ ...edit(line), revision: line.revision + 1 })),
    startOver: () => store.setState(fresh()),
    close: () => {
      stopSaving();
      forgetDraft(order_id);
    },
  };
}

export type DraftStore = ReturnType<typeof openDraft>;

export const useLine = (draft: DraftStore, key: string) =>
  useStore(draft, ({ lines }) => lines.find((line) => line.key === key));
