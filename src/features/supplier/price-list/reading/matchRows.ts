import type { ListedItem } from '@contracts/imports';
import { barcodeKey } from '@rules/barcode';
import { fold } from '@rules/text';

import { changesTo } from './changes';
import type { Field, ItemFields } from './fields';
import type { PriceList, PriceRow } from './readPriceList';

type Key = (item: Partial<ItemFields>) => string | null | undefined;

const NAMING: Field[] = ['name', 'maker', 'packing'];
const TELLING_APART: Field[] = [...NAMING, 'strength', 'reg_no', 'unit', 'pack_size'];

const byCode: Key = ({ code }) => code;
/** A spreadsheet drops the leading zeros of a code that looks like a number. */
const byLooseCode: Key = ({ code }) => code?.toLowerCase().replace(/^0+(?=\d+$)/, '');
const byBarcode: Key = ({ barcode }) => barcode && barcodeKey(barcode);

const exactly = (text: string) => text.toLowerCase().replace(/\s/g, '');
/** "Calci +" is not "Calci", and a name in another script has nothing left once folded. */
const roughly = (text: string) => exactly(fold(text.replaceAll('+', 'plus')) || text);

function byText(fields: Field[], columns: PriceList['columns'], spell: (text: string) => string): Key {
  const inFile = fields.filter((field) => field in columns);
  return (item) => inFile.map((field) => spell(String(item[field] ?? ''))).join('\n');
}

/** Two rows with the same identity are one item written twice. */
export function identityIn(columns: PriceList['columns']) {
  const byDescription = byText(TELLING_APART, columns, exactly);
  return ({ given }: PriceRow) => {
    if (given.code) return `code ${given.code.toLowerCase()}`;
    return given.barcode ? `barcode ${byBarcode(given)}` : `named ${byDescription(given)}`;
  };
}

function indexBy(items: Iterable<ListedItem>, key: Key) {
  const index = new Map<ReturnType<Key>, ListedItem[]>();
  for (const item of items) {
    const value = key(item);
    if (value && !index.get(value)?.push(item)) index.set(value, [item]);
  }
  return index;
}

/**
 * Pairs rows with items, each at most once: by code, else barcode, else name with maker and packing.
 * `unsure` holds the rows that fit several items equally.
 */
export function matchRows(rows: PriceRow[], items: ListedItem[], columns: PriceList['columns']) {
  const steps: { key: Key; unlessOther: Key[] }[] = [
    { key: byCode, unlessOther: [] },
    { key: byLooseCode, unlessOther: [] },
    { key: byBarcode, unlessOther: [byCode] },
    { key: byText(TELLING_APART, columns, exactly), unlessOther: [byCode, byBarcode] },
    { key: byText(NAMING, columns, roughly), unlessOther: [byCode, byBarcode] },
  ];
  const matches = new Map<PriceRow, ListedItem>();
  const unmatched = new Set(items);
  const unsure = new Set<PriceRow>();

  function pair(row: PriceRow, item: ListedItem | undefined) {
    if (!item) return;
    matches.set(row, item);
    unmatched.delete(item);
    unsure.delete(row);
  }

  for (const { key, unlessOther } of steps) {
    const index = indexBy(unmatched, key);
    const waiting = () => rows.filter((row) => index.size && !matches.has(row));
    const candidates = ({ given }: PriceRow) =>
      (index.get(key(given)) ?? []).filter(
        (item) =>
          unmatched.has(item) && unlessOther.every((id) => !id(given) || !id(item) || id(given) === id(item)),
      );

    // Among namesakes, the rows that change nothing take their own items first.
    for (const row of waiting()) {
      pair(
        row,
        candidates(row).find((item) => !Object.keys(changesTo(item, row.given)).length),
      );
    }
    for (const row of waiting()) {
      const [item, rival] = candidates(row);
      if (rival) unsure.add(row);
      else pair(row, item);
    }
  }
  return { matches, unsure, unmatched: [...unmatched] };
}
