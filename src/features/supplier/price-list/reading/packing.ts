import { LIMITS } from '@contracts/limits';
import { fold } from '@rules/text';

export interface PackSize {
  pack_size: number;
  base_unit: string;
}

interface Pack {
  unit?: string;
  size?: PackSize;
  /** A likely size, for the supplier to confirm. */
  proposal?: PackSize;
}

/** "10 vỉ" in "Hộp 10 vỉ x 10 viên". In "10 x 10 viên" the first has no unit. */
type Level = { count: number; unit?: string };

const PIECES = ['viên', 'miếng', 'cái', 'chiếc'];
const CONTAINERS = 'thùng hộp bịch túi bao lốc chai lọ bình can lon hũ tuýp vỉ gói ống cuộn'.split(' ');
const UNITS = new Map([
  ...[...PIECES, ...CONTAINERS].map((unit) => [fold(unit), unit] as const),
  ...Object.entries({ v: 'viên', tube: 'tuýp', tup: 'tuýp', box: 'hộp', bottle: 'chai', vial: 'lọ' }),
  ...Object.entries({
    blister: 'vỉ',
    strip: 'vỉ',
    sachet: 'gói',
    ampoule: 'ống',
    tablet: 'viên',
    capsule: 'viên',
  }),
]);
const INITIALS = new Map(Object.entries({ h: 'hộp', c: 'chai', l: 'lọ', t: 'tuýp', th: 'thùng' }));

const SHORTHAND = /(?:^|[\s([])((?:th|[hclt]|hộp|chai|lọ|tuýp) ?\/ ?\d(?![\d.,]* ?(?:mg|mcg|iu))[^)\]]*)/i;
const BETWEEN_REMARKS = /[;:()+]|(?<!\d),|,(?!\d)| (?:và|hoặc|hay|or) /i;
/** Numbers that count nothing sold: a volume, weight or dose, and the cup in the box. */
const MEASURE =
  /[\d.]+ (?:ml|l|lit|cc|mg|mcg|g|gr|gam|gram|kg|cm|mm|iu|lieu|lan|coc|muong|thia|que dat|dau|dung cu)\b/g;
/** "50,100 viên" is two sizes, so only a round figure passes for thousands. */
const COUNT = /^(\d+|\d\.[05]00)$/;

const unitOf = (word = '') => UNITS.get(word) ?? UNITS.get(word.replace(/s$/, ''));
/** Folds `text` and separates numbers, words and the multiplication sign: "10vỉ×10v" becomes "10 vi x 10 v". */
const separateTokens = (text: string) =>
  fold(text.replace(/[×*]/g, ' x ')).replace(/(\d)(?=[a-z])|([a-z])(?=\d|(?<!bo)x ?\d)/g, '$1$2 ');

/** Undefined for a remark that describes no pack, and null for one that is unclear. */
function levelsOf(remark: string): Level[] | null | undefined {
  const words = remark.replace(MEASURE, '').split(' ').filter(Boolean);
  const levels: Level[] = [{ count: 1, unit: unitOf(words[0]) }];
  if (!/\d/.test(remark)) return undefined;

  for (const [place, word] of words.entries()) {
    if (!/^\d/.test(word)) continue;
    const unit = unitOf(words[place + 1]);
    const isMisplaced = levels.slice(1).some((outer) => outer.unit && [unit, ...PIECES].includes(outer.unit));
    if (!COUNT.test(word) || isMisplaced || !(unit || words[place + 1] === 'x')) return null;
    levels.push({ count: Number(word.replace('.', '')), unit });
  }
  return levels.length > 1 || levels[0]?.unit ? levels : undefined;
}

/** What one `unit` holds. Sold by the vỉ, "Hộp 10 vỉ x 10 viên" is 10 viên. */
function sizeOf(levels: Level[], unit: string | undefined): PackSize | undefined {
  const sold = levels.findIndex((level) => level.unit === unit);
  if (sold < 0 && levels[0]?.unit) return undefined;
  const pack_size = levels.slice(sold + 1).reduce((size, { count }) => size * count, 1);
  const base_unit = levels.at(-1)?.unit;
  return base_unit && pack_size >= 1 && pack_size <= LIMITS.quantity ? { pack_size, base_unit } : undefined;
}

function readLonghand(packing: string, sellingUnit: string | undefined): Pack {
  const remarks = packing
    .replace(/kèm.*/i, '')
    .split(BETWEEN_REMARKS)
    .map(separateTokens)
    .join(',')
    // "Hộp 3 vỉ, vỉ 10 viên" is one description.
    .replace(/(\d ([a-z]+)),(?:moi )?\2 (?=\d)/g, '$1 x ')
    // So are "Hộp, 3 vỉ" and "Hộp 3 vỉ (nhôm) x 10 viên".
    .replace(/^([a-z]+),(?=\d)|,(?:[a-z ]*,)?(?=x \d)/g, '$1 ')
    .split(',');

  const unit = sellingUnit ?? unitOf(remarks.find((remark) => /\d/.test(remark))?.split(' ')[0]);
  const soldAs = unit && (unitOf(fold(unit)) ?? unit);
  const [size, ...others] = remarks
    .map(levelsOf)
    .filter((levels) => levels !== undefined)
    .map((levels) => (levels ? sizeOf(levels, soldAs) : undefined));
  const allAgree = others.every(
    (other) => other?.pack_size === size?.pack_size && other?.base_unit === size?.base_unit,
  );
  return { unit, size: allAgree ? size : undefined };
}

/** Wholesalers put the pack in the name: "Cetirizin 10mg (h/100v)". */
export const shorthandIn = (name: string) => SHORTHAND.exec(name)?.[1] ?? '';

/** Reads a packing text. Where it names several sizes, or none clearly, there is no `size`. */
export function readPacking(packing: string, sellingUnit?: string): Pack {
  const [, initial = '', contents = ''] = /^(\p{L}+) ?\/ ?(\d.*)/u.exec(packing.toLowerCase()) ?? [];
  if (!contents) return readLonghand(packing, sellingUnit);

  const container = INITIALS.get(initial) ?? initial;
  const asSachets = contents.replace(/^(\d+) ?g(?![^x\s*×])/, '$1 gói ');
  if (container !== 'hộp' || asSachets === contents)
    return readLonghand(`${container} ${contents}`, sellingUnit);

  // "t/10g" is a tube of 10 grams, but "h/24g" may be 24 gói or 24 grams.
  const { unit, size } = readLonghand(`${container} ${asSachets}`, sellingUnit);
  return { unit, proposal: size };
}
