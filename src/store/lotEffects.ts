import type { Lot } from '@contracts/stockCopy';

import type { QueueItem } from './queue';

/** The effect of queued work on a lot: `soldQty` is subtracted, and the result is capped at `maxQty`. */
interface LotEffect {
  soldQty: number;
  maxQty: number;
}

const NO_EFFECT: LotEffect = { soldQty: 0, maxQty: Infinity };

function listLotEvents(item: QueueItem) {
  if (item.command === 'post_sale') {
    return item.receipt.lines
      .flatMap(({ lots }) => lots)
      .map(({ lot_id, qty }) => ({ ...NO_EFFECT, lot_id, at: item.made_at, soldQty: qty }));
  }
  // A count never raises stock here: only the server has every movement of the lot after `counted_at`.
  return item.input.lines.map(({ lot_id, counted, counted_at }) => ({
    ...NO_EFFECT,
    lot_id,
    at: counted_at,
    maxQty: counted,
  }));
}

/** By lot id. A count applies at its `counted_at`, which can precede sales that were queued before its stock check. */
export function calculateLotEffects(items: readonly QueueItem[]) {
  const events = items.flatMap(listLotEvents).sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const effects = new Map<string, LotEffect>();
  for (const { lot_id, soldQty, maxQty } of events) {
    const previous = effects.get(lot_id) ?? NO_EFFECT;
    effects.set(lot_id, {
      soldQty: previous.soldQty + soldQty,
      maxQty: Math.min(previous.maxQty - soldQty, maxQty),
    });
  }
  return effects;
}

export function applyLotEffect(lot: Lot, effect: LotEffect | undefined): Lot {
  if (!effect) return lot;
  const qty_on_hand = Math.max(0, Math.min(lot.qty_on_hand - effect.soldQty, effect.maxQty));
  return { ...lot, qty_on_hand, qty_reserved: Math.min(lot.qty_reserved, qty_on_hand) };
}
