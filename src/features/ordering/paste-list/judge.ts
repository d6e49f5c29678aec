import type { Candidate } from '@contracts/marketplace';
import { sum } from '@rules/money';

import { FIT, fitOf } from './likeness';
import { type Figure, sameFigure, type Terms, termsOf } from './terms';

type Described = Pick<Candidate, 'name' | 'strength' | 'packing'>;

const WEIGHT = { elsewhere: 0.6, otherStrength: -1, untypedWord: -0.1, bought: 0.3, inStock: 0.02 };
const SHORTEST_SURE_STEM = 4;

/** `Mỗi gói 1g chứa:` and `/5g` give the size of a dose and not its strength. */
const DOSE_SIZE = /^[^:]*chứa|\/\s*[\d.,]+\s*(?:g|gam)\b/gi;

const figuresIn = (text: string) => termsOf(text.replace(DOSE_SIZE, ' ')).figures;

const strengthsOf = ({ name, strength }: Described) => [...figuresIn(name), ...figuresIn(strength)];

function hasFigure(item: Described, typed: Figure) {
  if (typed.unit === 'ml') {
    return figuresIn(`${item.name} ${item.strength} ${item.packing}`).some(
      (own) => own.unit && sameFigure(own, typed),
    );
  }
  return strengthsOf(item).some((own) => own.unit !== 'ml' && sameFigure(own, typed));
}

/** The numbers of a line that are no strength or volume of the item. */
export const strayFigures = (name: string, item: Described) =>
  termsOf(name).figures.filter((figure) => !hasFigure(item, figure));

function weigh({ words, figures }: Terms, item: Candidate) {
  const name = termsOf(item.name).words;
  const ingredient = termsOf(item.ingredient).words;
  const maker = termsOf(item.maker);
  const elsewhere = [...maker.words, ...ingredient, ...termsOf(item.packing).words];
  const inName = words.map((word) => fitOf(word, name));
  const found = words.map(
    (word, place) => inName[place] || WEIGHT.elsewhere * Number(fitOf(word, elsewhere) >= FIT.stem),
  );
  // The 3 of "Trung ương 3" is not a strength, though it can't vouch for one either.
  const stray = figures.filter((figure) => !hasFigure(item, figure));
  const conflicts = stray.filter(
    (figure) => figure.unit || !maker.figures.some((own) => sameFigure(own, figure)),
  );
  const untyped = name.filter(
    (own) => !words.some((word) => fitOf(word, [own]) || word.includes(own)),
  ).length;

  const lead = words.find((word) => word.length > 2) ?? words[0] ?? '';
  const leadFit = fitOf(lead, name);
  // Medicines with names a letter or two apart abound, so a stem needs its strength or nearly every letter.
  const sureStem =
    leadFit === FIT.stem &&
    lead.length >= SHORTEST_SURE_STEM &&
    (figures.length > 0 || name.some((own) => own.slice(0, -1) === lead || own === words.join('')));
  // Names are shortened from the end: "amox" is inside Paramox, and doesn't mean it.
  const named = (leadFit > 0 && leadFit !== FIT.inside) || fitOf(lead, ingredient) >= FIT.stem;

  return {
    item,
    untyped,
    likely: named && found.filter(Boolean).length * 2 >= words.length,
    complete: found.every(Boolean) && stray.length === 0,
    certain: (leadFit === FIT.whole || sureStem) && !inName.includes(FIT.typo),
    score:
      sum(found) +
      leadFit +
      WEIGHT.otherStrength * conflicts.length +
      WEIGHT.untypedWord * Math.min(untyped, 3) +
      WEIGHT.bought * Number(item.bought) +
      WEIGHT.inStock * Number(item.in_stock),
  };
}

function differInStrength(one: Described, other: Described) {
  const [ours, theirs] = [strengthsOf(one), strengthsOf(other)];
  return theirs.length > 0 && !ours.some((figure) => theirs.some((rival) => sameFigure(figure, rival)));
}

/** The candidates worth showing, best first, and the first as `sure` when the line can mean no other. */
export function judge(
  name: string,
  candidates: readonly Candidate[],
): { options: Candidate[]; sure?: Candidate } {
  const terms = termsOf(name);
  if (terms.words.length === 0) return { options: [] };
  const ranked = candidates
    .map((item) => weigh(terms, item))
    .filter(({ likely }) => likely)
    .sort((a, b) => b.score - a.score);
  const options = ranked.map(({ item }) => item);
  const [best, ...others] = ranked;
  if (!best?.complete || !best.certain) return { options };

  // "Hapacol 250" names that item in full, so "Hapacol 250 Flu" is no rival. Without the 250, "Hapacol Kids 80" is.
  const isRival = ({ complete, untyped, item }: typeof best) =>
    complete &&
    (best.untyped > 0 || untyped === 0 || (terms.figures.length === 0 && differInStrength(best.item, item)));
  return others.some(isRival) ? { options } : { options, sure: best.item };
}
