import type { Problem } from '@/lib/sheets/rows';
import type { ListedItem } from '@contracts/imports';

import { changesPack, changesTo, withRow } from './changes';
import { BLANK_ITEM, type Field, type ItemFields } from './fields';
import { identityIn, matchRows } from './matchRows';
import type { PriceList, PriceRow } from './readPriceList';

export type PlanProblem = 'repeated' | 'several_items' | 'pack_fixed';

export interface PlannedRow {
  row: number;
  /** The item as it will be. */
  item: ItemFields;
}

export interface MatchedRow extends PlannedRow {
  before: ListedItem;
  changes: Partial<ItemFields>;
}

export interface Plan {
  added: PlannedRow[];
  changed: MatchedRow[];
  unchanged: MatchedRow[];
  problems: Problem<Field, PlanProblem>[];
  /** In stock, and named by no row, not even by one with a problem. */
  absent: ListedItem[];
}

const breaksPack = (item: ListedItem, { given }: PriceRow) =>
  item.in_use && changesPack(item, changesTo(item, given));

/** What importing the list would do to the catalog. */
export function planImport({ rows, columns }: PriceList, catalog: ListedItem[]): Plan {
  const sound = rows.filter(({ problems }) => !problems.length);
  const faulty = rows.filter(({ problems }) => problems.length);
  const listed = matchRows(
    [...sound, ...faulty],
    catalog.filter((item) => !item.archived),
    columns,
  );
  const archived = matchRows(
    sound.filter((row) => !listed.matches.has(row)),
    catalog.filter((item) => item.archived),
    columns,
  );

  const identityOf = identityIn(columns);
  const taken = new Map([...listed.matches.keys()].map((row) => [identityOf(row), row.row]));
  const plan: Plan = {
    added: [],
    changed: [],
    unchanged: [],
    problems: faulty.flatMap(({ problems }) => problems),
    absent: listed.unmatched.filter(({ in_stock }) => in_stock),
  };
  const refuse = ({ row }: PriceRow, code: PlanProblem, text?: string) =>
    plan.problems.push({ row, field: null, code, text });

  function update({ row, given }: PriceRow, before: ListedItem) {
    const changes = changesTo(before, given);
    plan[Object.keys(changes).length ? 'changed' : 'unchanged'].push({
      row,
      before,
      changes,
      item: { ...before, ...changes },
    });
  }

  // An archived item comes back, unless its pack is now another. It gave up its code, so only the row can give it one.
  function list(row: PriceRow) {
    const before = archived.matches.get(row);
    taken.set(identityOf(row), row.row);
    if (before && !breaksPack(before, row)) update({ ...row, given: { code: null, ...row.given } }, before);
    else plan.added.push({ row: row.row, item: withRow(BLANK_ITEM, row.given) });
  }

  for (const row of sound) {
    const item = listed.matches.get(row);
    if (item && breaksPack(item, row)) refuse(row, 'pack_fixed');
    else if (item) update(row, item);
    else if (listed.unsure.has(row)) refuse(row, 'several_items');
    else if (taken.has(identityOf(row))) refuse(row, 'repeated', String(taken.get(identityOf(row))));
    else list(row);
  }
  plan.problems.sort((one, other) => one.row - other.row);
  return plan;
}
