import type { Problem } from '@/lib/sheets/rows';
import type { ListedItem } from '@contracts/imports';

import { changesPack, changesTo, withRow } from './changes';
import { BLANK_ITEM, type Field, type ItemFields } from './fields';
import { createIdentityGetter, matchRows } from './matchRows';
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

const buildDuplicateProblem = ({ row }: PriceRow, firstRowNumber: number) =>
  ({ row, field: null, code: 'repeated', text: String(firstRowNumber) }) as const;

/** An item code is unique, so only the first row with each code is imported. */
function removeDuplicateCodes(rows: PriceRow[]) {
  const firstRowByCode = new Map<string, number>();
  const uniqueRows: PriceRow[] = [];
  const duplicateProblems: Plan['problems'] = [];
  for (const row of rows) {
    const { code } = row.given;
    const firstRowNumber = code && firstRowByCode.get(code);
    if (firstRowNumber) {
      duplicateProblems.push(buildDuplicateProblem(row, firstRowNumber));
      continue;
    }
    if (code) firstRowByCode.set(code, row.row);
    uniqueRows.push(row);
  }
  return { uniqueRows, duplicateProblems };
}

/** Computes the changes that importing the price list would make to `catalog`. */
export function planImport({ rows, columns }: PriceList, catalog: ListedItem[]): Plan {
  const { uniqueRows, duplicateProblems } = removeDuplicateCodes(rows);
  const validRows = uniqueRows.filter(({ problems }) => problems.length === 0);
  const invalidRows = uniqueRows.filter(({ problems }) => problems.length > 0);
  const active = matchRows(
    [...validRows, ...invalidRows],
    catalog.filter((item) => !item.archived),
    columns,
  );
  const archived = matchRows(
    validRows.filter((row) => !active.matches.has(row)),
    catalog.filter((item) => item.archived),
    columns,
  );

  const getIdentity = createIdentityGetter(columns);
  const firstRowByIdentity = new Map([...active.matches.keys()].map((row) => [getIdentity(row), row.row]));
  const plan: Plan = {
    added: [],
    changed: [],
    unchanged: [],
    problems: [...duplicateProblems, ...invalidRows.flatMap(({ problems }) => problems)],
    absent: active.unmatchedItems.filter(({ in_stock }) => in_stock),
  };
  const rejectRow = ({ row }: PriceRow, code: PlanProblem) => plan.problems.push({ row, field: null, code });

  function planUpdate({ row, given }: PriceRow, before: ListedItem) {
    const changes = changesTo(before, given);
    const target = Object.keys(changes).length > 0 ? plan.changed : plan.unchanged;
    target.push({ row, before, changes, item: { ...before, ...changes } });
  }

  function planUnmatchedRow(row: PriceRow) {
    const firstRowNumber = firstRowByIdentity.get(getIdentity(row));
    if (firstRowNumber) {
      plan.problems.push(buildDuplicateProblem(row, firstRowNumber));
      return;
    }
    firstRowByIdentity.set(getIdentity(row), row.row);

    const archivedItem = archived.matches.get(row);
    if (archivedItem && !breaksPack(archivedItem, row)) {
      // An active item may have taken the archived item's code, so it is restored with the row's code or none.
      planUpdate({ ...row, given: { code: null, ...row.given } }, archivedItem);
    } else {
      plan.added.push({ row: row.row, item: withRow(BLANK_ITEM, row.given) });
    }
  }

  for (const row of validRows) {
    const item = active.matches.get(row);
    if (item && breaksPack(item, row)) rejectRow(row, 'pack_fixed');
    else if (item) planUpdate(row, item);
    else if (active.ambiguousRows.has(row)) rejectRow(row, 'several_items');
    else planUnmatchedRow(row);
  }
  plan.problems.sort((left, right) => left.row - right.row);
  return plan;
}
