import { inBatches } from '@/lib/sheets/batches';
import type { InputOf, OutputOf } from '@contracts/contract';
import { type Candidate, LINES_PER_LOOKUP, type listCandidates, type Offer } from '@contracts/marketplace';
import { fold } from '@rules/text';

import { judge, strayFigures } from './judge';
import { type ListLine, readList } from './readList';
import { termsOf } from './terms';

const PARALLEL_REQUEST_COUNT = 4;
const LINES_PER_REQUEST = Math.ceil(LINES_PER_LOOKUP / PARALLEL_REQUEST_COUNT);

export interface MatchedLine extends ListLine {
  place: number;
  options: Candidate[];
  /** Absent while she has yet to choose, or when nothing was found. */
  chosen?: { offer: Offer; qty: number };
}

type LookUp = (input: InputOf<typeof listCandidates>) => Promise<OutputOf<typeof listCandidates>>;

/** A line's quantity in the unit that the offer is sold in. `unsure` when her unit can't be turned into that. */
export function packsFor({ qty = 1, unit }: ListLine, offer: Offer): { packs: number; unsure: boolean } {
  if (!unit || fold(unit) === fold(offer.unit)) return { packs: qty, unsure: false };
  const size = fold(unit) === fold(offer.base_unit ?? '') ? offer.pack_size : null;
  return { packs: Math.ceil(qty / (size ?? 1)), unsure: size === null };
}

export const choiceOf = (line: ListLine, offer: Offer) => ({
  offer,
  qty: Math.max(packsFor(line, offer).packs, offer.min_order_qty),
});

/** `efferalgan: 500` gives a strength if some Efferalgan has it, and else a quantity. */
function settled(line: ListLine, candidates: readonly Candidate[]): ListLine {
  if (!line.mayBeStrength || !line.qty || termsOf(line.name).figures.length > 0) return line;
  const name = `${line.name} ${line.qty}`;
  const isStrength = judge(name, candidates).options.some((item) => strayFigures(name, item).length === 0);
  return isStrength ? { text: line.text, name, doubtful: line.qty } : line;
}

/** Looks up `LINES_PER_LOOKUP` lines at a time, divided among parallel requests to use several database cores. */
async function fetchCandidates(lines: ListLine[], lookUp: LookUp): Promise<Candidate[][]> {
  const inputs = lines.map(({ name, qty = 1 }) => ({ words: name, qty }));
  const candidates: Candidate[][] = [];
  for (const batch of inBatches(inputs, LINES_PER_LOOKUP)) {
    const responses = await Promise.all(
      inBatches(batch, LINES_PER_REQUEST).map((requestLines) => lookUp({ lines: requestLines })),
    );
    candidates.push(...responses.flatMap((response) => response.candidates));
  }
  return candidates;
}

/** Every line of a list as a match, a choice among its `options`, or neither. */
export async function matchList(list: string, lookUp: LookUp): Promise<MatchedLine[]> {
  const lines = readList(list);
  const candidates = await fetchCandidates(lines, lookUp);
  return lines.map((read, place) => {
    const found = candidates[place] ?? [];
    const line = settled(read, found);
    const { options, sure } = judge(line.name, found);
    return { ...line, place, options, chosen: sure && choiceOf(line, sure) };
  });
}
