import type { ListedItem } from '@contracts/imports';
import { barcodeKey } from '@rules/barcode';
import { fold } from '@rules/text';

import { changesTo, withRow } from './changes';
import { BLANK_ITEM, type Field, type ItemFields } from './fields';
import type { PriceList, PriceRow } from './readPriceList';

type KeyGetter = (item: Partial<ItemFields>) => string | null | undefined;

const NAME_FIELDS: Field[] = ['name', 'maker', 'packing'];
const DESCRIPTION_FIELDS: Field[] = [...NAME_FIELDS, 'strength', 'reg_no', 'unit', 'pack_size'];

const getCode: KeyGetter = ({ code }) => code;
/** A spreadsheet drops the leading zeros of a numeric code. */
const getNormalizedCode: KeyGetter = ({ code }) => code?.toLowerCase().replace(/^0+(?=\d+$)/, '');
const getBarcodeKey: KeyGetter = ({ barcode }) => barcode && barcodeKey(barcode);

const normalizeStrictly = (text: string) => text.toLowerCase().replace(/\s/g, '');
/** "Calci +" differs from "Calci", and `fold` returns '' for a name in a non-Latin script. */
const normalizeLoosely = (text: string) => normalizeStrictly(fold(text.replaceAll('+', 'plus')) || text);

function createTextKeyGetter(
  fields: Field[],
  columns: PriceList['columns'],
  normalize: (text: string) => string,
): KeyGetter {
  const mappedFields = fields.filter((field) => field in columns);
  return (item) => mappedFields.map((field) => normalize(String(item[field] ?? ''))).join('\n');
}

/** Two rows with equal identities are duplicates. */
export function createIdentityGetter(columns: PriceList['columns']) {
  const getDescription = createTextKeyGetter(DESCRIPTION_FIELDS, columns, normalizeStrictly);
  return ({ given }: PriceRow) => {
    if (given.code) return `code ${given.code.toLowerCase()}`;
    if (given.barcode) return `barcode ${getBarcodeKey(given)}`;
    // Defaults are applied first, so a blank unit equals an explicit "hộp".
    return `description ${getDescription(withRow(BLANK_ITEM, given))}`;
  };
}

function groupItems(items: Iterable<ListedItem>, getKey: KeyGetter) {
  const groups = new Map<ReturnType<KeyGetter>, ListedItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else if (key) groups.set(key, [item]);
  }
  return groups;
}

const hasConflict = (getId: KeyGetter, { given }: PriceRow, item: ListedItem) =>
  Boolean(getId(given) && getId(item)) && getId(given) !== getId(item);

/**
 * Matches rows to items one to one: by code, else barcode, else name with maker and packing.
 * `ambiguousRows` have several equal candidates. `unmatchedItems` are neither matched nor such a candidate.
 */
export function matchRows(rows: PriceRow[], items: ListedItem[], columns: PriceList['columns']) {
  // A pass skips an item that conflicts with the row in one of `strongerIds`.
  const passes: { getKey: KeyGetter; strongerIds: KeyGetter[] }[] = [
    { getKey: getCode, strongerIds: [] },
    { getKey: getNormalizedCode, strongerIds: [] },
    { getKey: getBarcodeKey, strongerIds: [getCode] },
    {
      getKey: createTextKeyGetter(DESCRIPTION_FIELDS, columns, normalizeStrictly),
      strongerIds: [getCode, getBarcodeKey],
    },
    {
      getKey: createTextKeyGetter(NAME_FIELDS, columns, normalizeLoosely),
      strongerIds: [getCode, getBarcodeKey],
    },
  ];
  const matches = new Map<PriceRow, ListedItem>();
  const ambiguousRows = new Map<PriceRow, Set<ListedItem>>();
  const unmatchedItems = new Set(items);

  function recordMatch(row: PriceRow, item: ListedItem) {
    matches.set(row, item);
    unmatchedItems.delete(item);
    ambiguousRows.delete(row);
  }
  const getUnmatchedRows = () => rows.filter((row) => !matches.has(row));

  for (const { getKey, strongerIds } of passes) {
    const itemsByKey = groupItems(unmatchedItems, getKey);
    if (itemsByKey.size === 0) continue;
    const findCandidates = (row: PriceRow) => {
      // A weaker key can only narrow the candidates that a stronger key found.
      const eligibleItems = ambiguousRows.get(row) ?? unmatchedItems;
      return (itemsByKey.get(getKey(row.given)) ?? [])
        .filter((item) => eligibleItems.has(item) && unmatchedItems.has(item))
        .filter((item) => !strongerIds.some((getId) => hasConflict(getId, row, item)));
    };

    // Where several items share a key, rows that equal an item are matched first.
    for (const row of getUnmatchedRows()) {
      const equalItem = findCandidates(row).find(
        (item) => Object.keys(changesTo(item, row.given)).length === 0,
      );
      if (equalItem) recordMatch(row, equalItem);
    }
    for (const row of getUnmatchedRows()) {
      const candidates = findCandidates(row);
      if (candidates.length > 1) ambiguousRows.set(row, new Set(candidates));
      else if (candidates[0]) recordMatch(row, candidates[0]);
    }
  }
  for (const candidates of ambiguousRows.values()) candidates.forEach((item) => unmatchedItems.delete(item));
  return { matches, ambiguousRows, unmatchedItems: [...unmatchedItems] };
}
