import { t } from '@lingui/core/macro';

import { fold, foldWithoutSpaces } from '@rules/text';

import { capitalize, dotted, formatQty } from './format';

interface Packed {
  unit: string;
  pack_size: number | null;
  base_unit: string | null;
  packing: string;
}

export interface DescribedItem extends Packed {
  name: string;
  strength: string;
  maker: string;
}

/** "Hộp 100 viên" where the size is known, else the supplier's own words for it. */
function describePack({ unit, pack_size, base_unit, packing }: Packed): string {
  const container = capitalize(unit);
  const holdsOthers = pack_size !== null && base_unit !== null && (pack_size > 1 || base_unit !== unit);
  return holdsOthers ? `${container} ${formatQty(pack_size, base_unit)}` : packing || container;
}

/** `strength`, or an empty string if `name` already contains it. */
export const describeStrength = ({ name, strength }: { name: string; strength: string }) =>
  foldWithoutSpaces(name).includes(foldWithoutSpaces(strength)) ? '' : strength;

/** One strength, alone or after an ingredient: "250mg/5ml", "Paracetamol 500mg". */
const SINGLE_STRENGTH = /^(?:\D+ )?([\d.,]+ ?(?:mg|mcg|g|iu|%)(?:\/[\d., ]*(?:ml|g))?)$/i;

/** The name, followed by a single strength if the name contains no number: "Efferalgan 500mg". */
export function formatItemTitle({ name, strength }: Pick<DescribedItem, 'name' | 'strength'>): string {
  const amount = SINGLE_STRENGTH.exec(strength)?.[1];
  return amount && !/\d/.test(name) ? `${name} ${amount}` : name;
}

const LEGAL_FORM_PREFIX =
  /^(?:chi nhánh )?công ty (?:(?:cổ phần|cp|tnhh|trách nhiệm hữu hạn|mtv|một thành viên|liên doanh) )*/i;
const FACTORY_SUFFIX = / (?:[-–] (?:chi nhánh|nhà máy)|\(cơ sở) .*/i;

/** Drops the legal form and the factory details, which take several lines and distinguish nothing. */
const shortenMaker = (maker: string) =>
  capitalize(maker.replace(LEGAL_FORM_PREFIX, '').replace(FACTORY_SUFFIX, ''));

/** What distinguishes an item from others of its name: strength, maker and pack. */
export const describeItem = (item: DescribedItem) =>
  dotted(describeStrength(item), shortenMaker(item.maker), describePack(item));

/** `describeItem` for the line under `formatItemTitle`. It omits a strength that the title contains. */
export const formatItemSubtitle = (item: DescribedItem) =>
  describeItem({ ...item, name: formatItemTitle(item) });

/** The registration number, and the ingredient unless the name or the strength contains it. */
export function describeMedicine(
  item: DescribedItem & { ingredient: string; reg_no: string | null },
): string {
  const { name, strength, ingredient, reg_no: regNo } = item;
  const isIngredientShown = fold(`${name} ${strength}`).includes(fold(ingredient));
  return dotted(regNo && t`Reg. no. ${regNo}`, !isIngredientShown && ingredient);
}

export function describeMinimum({ min_order_qty, unit }: { min_order_qty: number; unit: string }): string {
  const minimum = formatQty(min_order_qty, unit);
  return t`Minimum ${minimum}`;
}
