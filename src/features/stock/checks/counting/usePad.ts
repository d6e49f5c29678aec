import { useState } from 'react';

import { now } from '@/lib/clock';
import { haptics } from '@/lib/haptics';
import { LIMITS } from '@contracts/limits';

import { afterKey, countingUnits, type PadKey, type Tally, totalOf } from './tally';
import type { ShelvedLot } from '../../lots/shelvedLots';
import type { Count } from '../draft';

interface Pad {
  lotId: string;
  /** The lot's quantity on hand. It is state so that `press` keeps its identity and the keys skip rendering. */
  systemQty: number;
  size: number;
  tally: Tally;
  count: Count | undefined;
  overLimit?: boolean;
}

/** An earlier count is offered for amending only while it is still true of the shelf and fits the fields. */
function openPad({ product, lot }: ShelvedLot, count: Count | undefined): Pad {
  const sizes = countingUnits(product).map(({ size }) => String(size));
  const holds =
    count?.system === lot.qty_on_hand && Object.keys(count.tally).every((size) => sizes.includes(size));
  return { lotId: lot.id, systemQty: lot.qty_on_hand, size: 1, tally: holds ? count.tally : {}, count };
}

/** What is being typed for a lot. Each key dates the count, so one that is only looked at keeps its time. */
export function usePad(shelved: ShelvedLot, saved: Count | undefined) {
  const { id, qty_on_hand: systemQty } = shelved.lot;
  const [pad, setPad] = useState(() => openPad(shelved, saved));
  // News of a sale at another phone can arrive after the pad has opened.
  const outdated = pad.count === saved && pad.tally === saved?.tally && saved.system !== systemQty;
  if (pad.lotId !== id || outdated) setPad(openPad(shelved, saved));
  else if (pad.systemQty !== systemQty) setPad({ ...pad, systemQty });

  const press = (key: PadKey) => {
    const at = now().toISOString();
    haptics.tap();
    setPad((before) => {
      const tally = afterKey(before.tally, before.size, key);
      const counted = totalOf(tally);
      if (counted === undefined) return { ...before, tally, count: undefined, overLimit: false };
      if (counted > LIMITS.quantity) return { ...before, overLimit: true };
      return { ...before, tally, count: { tally, counted, system: before.systemQty, at }, overLimit: false };
    });
  };
  const activate = (size: number) => setPad((before) => ({ ...before, size }));
  return { ...pad, press, activate };
}
