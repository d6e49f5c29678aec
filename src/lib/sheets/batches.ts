import { LIMITS } from '@contracts/limits';

/** A character takes at most three bytes; the rest is room for what surrounds the list. */
const MOST_CHARACTERS = LIMITS.requestBytes / 4;

/** Splits a list into parts that each fit one request. */
export function inBatches<Item>(items: Item[], mostItems: number = LIMITS.documentLines): Item[][] {
  const batches: Item[][] = [];
  let characters = 0;
  for (const item of items) {
    const { length } = JSON.stringify(item);
    const last = batches.at(-1);
    const fits = last && last.length < mostItems && characters + length <= MOST_CHARACTERS;
    characters = fits ? characters + length : length;
    if (fits) last.push(item);
    else batches.push([item]);
  }
  return batches;
}
