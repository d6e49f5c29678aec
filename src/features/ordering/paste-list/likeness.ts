/** How well a typed word fits a name, best first. */
export const FIT = { whole: 1, stem: 0.9, inside: 0.8, typo: 0.7, none: 0 } as const;

const SHORTEST_INSIDE = 3;
const SHORTEST_WITH_TYPO = 5;
const SHORTEST_WITH_TWO_TYPOS = 9;

/** Whether at most `slips` added, dropped, changed or swapped letters turn one word into the other. */
function withinSlips(one: string, other: string, slips: number): boolean {
  if (one === other) return true;
  if (slips === 0 || Math.abs(one.length - other.length) > slips) return false;
  let same = 0;
  while (one[same] === other[same]) same++;
  const skipping = (ofOne: number, ofOther: number) =>
    withinSlips(one.slice(same + ofOne), other.slice(same + ofOther), slips - 1);
  const swapped = one[same] === other[same + 1] && one[same + 1] === other[same];
  return skipping(1, 0) || skipping(0, 1) || skipping(1, 1) || (swapped && skipping(2, 2));
}

function isTypoOf(typed: string, word: string) {
  const slips = typed.length >= SHORTEST_WITH_TWO_TYPOS ? 2 : 1;
  return withinSlips(typed, word, slips) || withinSlips(typed, word.slice(0, -1), slips);
}

/** Spaces don't count, so `dep` is the whole of `D.E.P`. A word with a digit fits only whole: B1 is not B12. */
export function fitOf(typed: string, words: readonly string[]): number {
  const tails = words.map((_, start) => words.slice(start, start + typed.length));
  const leading = tails.filter((tail) => tail.join('').startsWith(typed));
  if (leading.some((tail) => tail.some((_, last) => tail.slice(0, last + 1).join('') === typed)))
    return FIT.whole;
  if (typed.length === 1 || /\d/.test(typed)) return FIT.none;
  if (leading.length) return FIT.stem;
  if (typed.length >= SHORTEST_INSIDE && words.some((word) => word.includes(typed))) return FIT.inside;
  return typed.length >= SHORTEST_WITH_TYPO && words.some((word) => isTypoOf(typed, word))
    ? FIT.typo
    : FIT.none;
}
