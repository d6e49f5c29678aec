import { fold } from '@rules/text';

import { keyOf } from './gatherRows';
import type { SheetProduct } from './readProducts';

/** By a group's key. A group that isn't here is guessed from its name. */
export type GroupTicks = ReadonlyMap<string, boolean>;

const OTHER_GOODS =
  /\b(khong phai thuoc|vat tu|vtyt|dung cu|y cu|thiet bi|tbyt|my pham|thuc pham|tpcn|tpbvsk|sua bot|cham soc|tieu dung|dich vu|supplies|devices?|cosmetics?|supplements?)\b/;

export const isMedicineGroup = (group: string, ticks: GroupTicks) =>
  ticks.get(keyOf(group)) ?? !OTHER_GOODS.test(fold(group));

/** The groups, largest first, of the products of which the sheet doesn't say whether they are medicines. */
export function groupsOf(products: SheetProduct[]) {
  const groups = new Map<string, { key: string; name: string; example: string; count: number }>();
  for (const { group: name, name: example, is_medicine } of products) {
    if (is_medicine !== undefined) continue;
    const key = keyOf(name);
    const group = groups.get(key) ?? { key, name, example, count: 0 };
    groups.set(key, { ...group, count: group.count + 1 });
  }
  return [...groups.values()].sort((one, other) => other.count - one.count);
}

export type Group = ReturnType<typeof groupsOf>[number];
