import { t } from '@lingui/core/macro';

import { today } from '@/lib/clock';
import { shareWorkbook } from '@/lib/shareWorkbook';
import { fieldsOf } from '@/lib/sheets/layout';

import { fetchWholeCatalog } from './queries';
import type { Field } from './reading/fields';
import { cellOf, fieldLabels } from './words';

/** Empty cells are formatted as text, so that a barcode typed into one keeps its digits. */
const TEMPLATE_ROWS = 500;

function share<Item>(
  fileName: string,
  items: Item[],
  cell: (item: Item, field: Field) => string | number | null,
) {
  const labels = fieldLabels();
  const rows = items.map((item) => fieldsOf(labels).map((field) => cell(item, field)));
  return shareWorkbook(fileName, [{ name: t`Price list`, rows: [Object.values(labels), ...rows] }]);
}

export const shareTemplate = () => share('mau-bang-gia', Array.from({ length: TEMPLATE_ROWS }), () => null);

export async function shareCatalog() {
  const listed = (await fetchWholeCatalog()).filter(({ archived }) => !archived);
  return share(`bang-gia_${today()}`, listed, cellOf);
}
