import { readWhole } from '@/lib/typed/numbers';
import { fold } from '@rules/text';

/** A number in a medicine's name or strength. `size` is in the `unit`'s base, so that 1 g equals 1000 mg. */
export interface Figure {
  value: number;
  size: number;
  unit?: string;
}

export interface Terms {
  words: string[];
  figures: Figure[];
}

const MEASURES: Record<string, [base: string, factor: number]> = {
  mcg: ['mcg', 1],
  mg: ['mcg', 1e3],
  g: ['mcg', 1e6],
  gam: ['mcg', 1e6],
  ml: ['ml', 1],
  iu: ['iu', 1],
  ui: ['iu', 1],
  pct: ['pct', 1],
};

export const MEASURE = Object.keys(MEASURES).join('|');
export const NUMBER = '\\d+(?:\\.\\d+)*';

const FIGURE = new RegExp(`(?<![\\w.])(${NUMBER})(?: ?(${MEASURE}))?(?![\\w.])`, 'g');

/** Folded text that keeps percent signs as a word, and parts `para500` though not `b12`. */
export const plainText = (text: string) =>
  fold(text.replaceAll('%', 'pct ').replace(/[µμ]g/g, 'mcg')).replace(/([a-z]{3})(\d)/g, '$1 $2');

function figureOf([, digits = '', measure = '']: RegExpMatchArray): Figure {
  const value = readWhole(digits).value ?? Number(digits);
  const [unit, factor = 1] = MEASURES[measure] ?? [];
  return { value, unit, size: Math.round(value * factor * 1000) };
}

export function termsOf(text: string): Terms {
  const plain = plainText(text);
  const words = plain.replace(FIGURE, ' ').split(' ');
  return {
    words: words.filter((word) => word && !Object.hasOwn(MEASURES, word)),
    figures: [...plain.matchAll(FIGURE)].map(figureOf),
  };
}

export const sameFigure = (one: Figure, other: Figure) =>
  one.unit && other.unit ? one.unit === other.unit && one.size === other.size : one.value === other.value;
