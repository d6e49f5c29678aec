import { fieldsOf } from '@/lib/sheets/layout';
import { tidyText } from '@/lib/sheets/sheet';
import { barcodeKey } from '@rules/barcode';

import { BLANK_ITEM, type ItemFields } from './fields';
import { readPacking, shorthandIn } from './packing';

type Given = Partial<ItemFields>;

const packText = ({ packing, name }: ItemFields) => tidyText(packing || shorthandIn(name));

function normalizeField(item: ItemFields, field: keyof ItemFields) {
  const value = item[field];
  if (typeof value !== 'string') return value;
  if (field === 'barcode') return barcodeKey(value);
  return field === 'unit' || field === 'base_unit' ? tidyText(value).toLowerCase() : tidyText(value);
}

const hasFieldChanged = (before: ItemFields, after: ItemFields, field: keyof ItemFields) =>
  before[field] !== after[field] && normalizeField(before, field) !== normalizeField(after, field);

/** The size is read again only when its text or unit changes, so that one set by hand survives. */
export function withRow(item: ItemFields, given: Given): ItemFields {
  const after = { ...item, ...given, archived: false };
  const text = packText(after);
  if (!hasFieldChanged(item, after, 'unit') && (!text || text === packText(item))) return after;

  const { unit = after.unit, size } = readPacking(text, item === BLANK_ITEM ? given.unit : after.unit);
  const holds =
    (given.pack_size ?? size?.pack_size) === size?.pack_size &&
    (given.base_unit ?? size?.base_unit) === size?.base_unit;
  return { ...after, unit, pack_size: null, base_unit: null, ...(holds && size), ...given };
}

export function changesTo(item: ItemFields, given: Given): Given {
  const after = withRow(item, given);
  const changed = fieldsOf(BLANK_ITEM).filter((field) => hasFieldChanged(item, after, field));
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}

/** Setting a field that was null is not a pack change. The server enforces this in `private.pack_differs`. */
export const changesPack = (item: ItemFields, changes: Given) =>
  (['unit', 'pack_size', 'base_unit'] as const).some((field) => field in changes && item[field] !== null);

export const proposalFor = (item: ItemFields) =>
  item.pack_size === null ? readPacking(packText(item), item.unit).proposal : undefined;
