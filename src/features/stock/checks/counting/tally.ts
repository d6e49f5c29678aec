import type { Product } from '@contracts/stockCopy';
import { sum } from '@rules/money';

import type { Count } from '../draft';

export type Tally = Count['tally'];

export type PadKey = number | 'erase' | 'clear';

/** What a product is counted in, largest first. Packs of one size share a field. */
export function countingUnits({ unit, packs }: Pick<Product, 'unit' | 'packs'>) {
  const names = new Map(packs.map(({ size, name }) => [size, name])).set(1, unit);
  return Array.from(names, ([size, name]) => ({ size, name })).sort((a, b) => b.size - a.size);
}

/** In base units. Undefined while every field is blank, which is not the same as none. */
export function totalOf(tally: Tally) {
  const parts = Object.entries(tally).map(([size, packs]) => Number(size) * packs);
  return parts.length ? sum(parts) : undefined;
}

/** The tally after a key is pressed in the field of one pack size. */
export function afterKey(tally: Tally, size: number, key: PadKey): Tally {
  if (key === 'clear') return {};
  const { [size]: typed = '', ...others } = tally;
  const digits = key === 'erase' ? String(typed).slice(0, -1) : `${typed}${key}`;
  return digits ? { ...others, [size]: Number(digits) } : others;
}
