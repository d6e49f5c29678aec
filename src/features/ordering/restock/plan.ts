import { z } from 'zod';

import type { Seller } from '@contracts/marketplace';
import type { Suggestion } from '@contracts/restock';

import type { Wanted } from '../cart/cart';

/** What she has changed about one product's suggestion. */
export const lineEdit = z.object({
  /** What was on order when she made it. Once that changes, the edit was about another need. */
  on_order: z.number(),
  qty: z.number().optional(),
  skipped: z.boolean().optional(),
});
export type LineEdit = z.infer<typeof lineEdit>;

/** A skipped line has a `qty` of 0. */
export interface PlannedLine extends Wanted {
  suggestion: Suggestion;
}

export type PlanRow = { key: string } & (
  | { kind: 'supplier'; seller: Seller; lines: PlannedLine[] }
  | { kind: 'line'; line: PlannedLine; last: boolean }
  | { kind: 'heading'; linked: boolean }
  | { kind: 'unoffered'; suggestion: Suggestion }
);

export function plannedLines(suggestions: readonly Suggestion[], edits: Record<string, LineEdit>) {
  return suggestions.flatMap((suggestion): PlannedLine[] => {
    const { product, buy } = suggestion;
    const edit = edits[product.id]?.on_order === product.on_order ? edits[product.id] : undefined;
    return buy ? [{ suggestion, offer: buy.offer, qty: edit?.skipped ? 0 : (edit?.qty ?? buy.qty) }] : [];
  });
}

/** Other suppliers' items for the products being bought. Left in a cart, they would order a product twice. */
export const displacedItems = (lines: readonly PlannedLine[]) =>
  lines.flatMap(({ suggestion: { buy }, offer, qty }) =>
    buy && qty > 0 ? buy.item_ids.filter((id) => id !== offer.id) : [],
  );

/** Suggestions come most urgent first, so each supplier takes the place of its most urgent line. */
function supplierRows(planned: readonly PlannedLine[]) {
  const sellers = new Map(planned.map(({ offer }) => [offer.supplier_id, offer]));
  return [...sellers].flatMap(([key, seller]): PlanRow[] => {
    const lines = planned.filter(({ offer }) => offer.supplier_id === key);
    return [
      { kind: 'supplier', key, seller, lines },
      ...lines.map((line): PlanRow => ({
        kind: 'line',
        key: line.suggestion.product.id,
        line,
        last: line === lines.at(-1),
      })),
    ];
  });
}

function unofferedRows(suggestions: readonly Suggestion[], linked: boolean): PlanRow[] {
  const rows = suggestions
    .filter((suggestion) => !suggestion.buy && suggestion.linked === linked)
    .map((suggestion): PlanRow => ({ kind: 'unoffered', key: suggestion.product.id, suggestion }));
  return rows.length ? [{ kind: 'heading', key: `linked ${linked}`, linked }, ...rows] : [];
}

export const planRows = (suggestions: readonly Suggestion[], planned: readonly PlannedLine[]) => [
  ...supplierRows(planned),
  ...unofferedRows(suggestions, false),
  ...unofferedRows(suggestions, true),
];
