import { t } from '@lingui/core/macro';

import { fold } from '@rules/text';

import { dotted, formatQty } from './format';

interface Packed {
  unit: string;
  pack_size: number | null;
  base_unit: string | null;
  packing: string;
}

interface DescribedItem extends Packed {
  name: string;
  strength: string;
  maker: string;
}

/** "Hộp 100 viên" where the size is known, else the supplier's own words for it. */
export function describePack({ unit, pack_size, base_unit, packing }: Packed): string {
  const container = unit.charAt(0).toUpperCase() + unit.slice(1);
  const holdsOthers = pack_size !== null && base_unit !== null && (pack_size > 1 || base_unit !== unit);
  return holdsOthers ? `${container} ${formatQty(pack_size, base_unit)}` : packing || container;
}

const foldWithoutSpaces = (text: string) => fold(text).replaceAll(' ', '');

/** `strength`, or an empty string if `name` already contains it. */
export const describeStrength = ({ name, strength }: { name: string; strength: string }) =>
  foldWithoutSpaces(name).includes(foldWithoutSpaces(strength)) ? '' : strength;

/** What distinguishes an item from others of its name: strength, maker and pack. */
export const describeItem = (item: DescribedItem) =>
  dotted(describeStrength(item), item.maker, describePack(item));

/** The registration number, and the ingredient where the name lacks it. */
export function describeMedicine(item: { name: string; ingredient: string; reg_no: string | null }): string {
  const { name, ingredient, reg_no: regNo } = item;
  return dotted(regNo && t`Reg. no. ${regNo}`, !fold(name).includes(fold(ingredient)) && ingredient);
}

export function describeMinimum({ min_order_qty, unit }: { min_order_qty: number; unit: string }): string {
  const minimum = formatQty(min_order_qty, unit);
  return t`Minimum ${minimum}`;
}

/** `describeItem`, followed by the minimum order if that is above 1. */
export const describeItemWithMinimum = (item: DescribedItem & { min_order_qty: number }) =>
  dotted(describeItem(item), item.min_order_qty > 1 && describeMinimum(item));
