import { z } from 'zod';

import { today } from '@/lib/clock';
import { createSavedStore } from '@/store/drafts';
import { type Cover, cover, DEFAULT_COVER, type Outlook } from '@contracts/restock';

import { getPlannedQty, lineEdit, type LineEdit, type OfferedSuggestion } from './plan';
import { type OfferSelection } from '../cart/cart';

/** Her cover, and by product the item she chose and what she changed on `day`. */
const saved = z.object({
  cover,
  day: z.string(),
  chosen: z.record(z.string(), z.string()),
  edits: z.record(z.string(), lineEdit),
});

const untouched = () => ({ day: today(), chosen: {}, edits: {} });

export const useRestock = createSavedStore<z.infer<typeof saved>>('restock', saved, () => ({
  cover: DEFAULT_COVER,
  ...untouched(),
}));

/** A product skipped yesterday is suggested again today. */
export function forgetEarlierDays() {
  if (useRestock.getState().day !== today()) useRestock.setState(untouched());
}

/** Quantities are worked out afresh for another cover. Skipped lines stay skipped. */
export const setCover = (days: Cover) =>
  useRestock.setState(({ edits }) => ({
    cover: days,
    edits: Object.fromEntries(Object.entries(edits).map(([id, edit]) => [id, { ...edit, qty: undefined }])),
  }));

export const editLine = ({ id, on_order }: Outlook, edit: Omit<LineEdit, 'on_order'>) =>
  useRestock.setState(({ edits }) => ({ edits: { ...edits, [id]: { ...edit, on_order } } }));

export function chooseItem(product: Outlook, itemId: string) {
  useRestock.setState(({ chosen }) => ({ chosen: { ...chosen, [product.id]: itemId } }));
  editLine(product, {});
}

export function usePlannedSelections(suggestions: readonly OfferedSuggestion[]): OfferSelection[] {
  const edits = useRestock((state) => state.edits);
  return suggestions.map((suggestion) => ({
    offer: suggestion.buy.offer,
    qty: getPlannedQty(suggestion, edits),
  }));
}
