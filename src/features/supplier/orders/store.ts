import { z } from 'zod';

import { createSavedStore } from '@/store/drafts';
import type { FullOrder, OrderedLine } from '@contracts/orders';

/** The quantities changed in orders not yet answered, by order and then by item. */
const useAnswers = createSavedStore<Record<string, Record<string, number>>>(
  'order-answers',
  z.record(z.string(), z.record(z.string(), z.number())),
  () => ({}),
);

export const setAvailable = (orderId: string, itemId: string, qty: number) =>
  useAnswers.setState((answers) => ({ [orderId]: { ...answers[orderId], [itemId]: qty } }));

export function forgetAnswer(orderId: string) {
  const { [orderId]: answer, ...others } = useAnswers.getState();
  if (answer) useAnswers.setState(others, true);
}

/** A line is available in full until the supplier says otherwise. */
export const useAvailable = (orderId: string, { catalog_item_id, qty }: OrderedLine) =>
  useAnswers((answers) => answers[orderId]?.[catalog_item_id] ?? qty);

export function useAvailableLines({ id, lines }: FullOrder) {
  const answer = useAnswers((answers) => answers[id]);
  return lines.map(({ catalog_item_id, price, qty: ordered }) => ({
    catalog_item_id,
    price,
    ordered,
    qty: answer?.[catalog_item_id] ?? ordered,
  }));
}
