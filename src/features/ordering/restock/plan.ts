import { z } from 'zod';

import type { Seller } from '@contracts/marketplace';
import type { Suggestion } from '@contracts/restock';

/** What she has changed about one product's suggestion. */
export const lineEdit = z.object({
  /** What was on order when she made it. Once that changes, the edit was about another need. */
  on_order: z.number(),
  qty: z.number().optional(),
  skipped: z.boolean().optional(),
});
export type LineEdit = z.infer<typeof lineEdit>;

export type OfferedSuggestion = Suggestion & { buy: NonNullable<Suggestion['buy']> };

export const hasOffer = (suggestion: Suggestion): suggestion is OfferedSuggestion => suggestion.buy !== null;

export type PlanRow = { key: string } & (
  | { kind: 'supplier'; seller: Seller; suggestions: OfferedSuggestion[] }
  | { kind: 'line'; suggestion: OfferedSuggestion; isLast: boolean }
  | { kind: 'heading'; linked: boolean }
  | { kind: 'unoffered'; suggestion: Suggestion }
);

/** The suggested quantity after the owner's edit, or 0 if the line is skipped. `edits` is keyed by product id. */
export function getPlannedQty({ product, buy }: OfferedSuggestion, edits: Record<string, LineEdit>): number {
  const edit = edits[product.id];
  if (edit?.on_order !== product.on_order) return buy.qty;
  return edit.skipped ? 0 : (edit.qty ?? buy.qty);
}

/** The other items of each product that is being bought. Left in a cart, they would order the product twice. */
export const listReplacedItemIds = (
  suggestions: readonly OfferedSuggestion[],
  edits: Record<string, LineEdit>,
) =>
  suggestions
    .filter((suggestion) => getPlannedQty(suggestion, edits) > 0)
    .flatMap(({ buy }) => buy.item_ids.filter((id) => id !== buy.offer.id));

/** `offered` is sorted by urgency, so suppliers are ordered by their most urgent line. */
function buildSupplierRows(offered: readonly OfferedSuggestion[]) {
  const sellers = new Map(offered.map(({ buy: { offer } }) => [offer.supplier_id, offer]));
  return [...sellers].flatMap(([supplierId, seller]): PlanRow[] => {
    const suggestions = offered.filter(({ buy }) => buy.offer.supplier_id === supplierId);
    return [
      { kind: 'supplier', key: supplierId, seller, suggestions },
      ...suggestions.map((suggestion): PlanRow => ({
        kind: 'line',
        key: suggestion.product.id,
        suggestion,
        isLast: suggestion === suggestions.at(-1),
      })),
    ];
  });
}

function buildUnofferedRows(suggestions: readonly Suggestion[], linked: boolean): PlanRow[] {
  const rows = suggestions
    .filter((suggestion) => !suggestion.buy && suggestion.linked === linked)
    .map((suggestion): PlanRow => ({ kind: 'unoffered', key: suggestion.product.id, suggestion }));
  return rows.length ? [{ kind: 'heading', key: `linked ${linked}`, linked }, ...rows] : [];
}

export const buildPlanRows = (suggestions: readonly Suggestion[]) => [
  ...buildSupplierRows(suggestions.filter(hasOffer)),
  ...buildUnofferedRows(suggestions, false),
  ...buildUnofferedRows(suggestions, true),
];
