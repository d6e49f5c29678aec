import { fold } from '@rules/text';

import { type Cell, HEADER_DEPTH, isFilled, type Sheet } from './sheet';

/** The headings a field goes by, the likeliest first. Case, accents and punctuation don't count. */
export type FieldTable<Field extends string> = Record<Field, { headings: string[]; required?: boolean }>;

export interface Layout<Field extends string> {
  sheet: Sheet;
  /** An index into the sheet's rows, or -1 where there is no header. */
  headerIndex: number;
  columns: Partial<Record<Field, number>>;
  /** Fields that several columns claim equally. They have no column until someone chooses. */
  contested: Field[];
}

const MOST_COLUMNS = 300;
const LONGEST_HEADING = 100;

export const fieldsOf = <Field extends string>(table: Partial<Record<Field, unknown>>) =>
  Object.keys(table) as Field[];

const blankHeader = ({ rows }: Sheet): Cell[] => rows.find((row) => row.length > 1)?.map(() => null) ?? [];

export const headerOf = ({ sheet, headerIndex }: Pick<Layout<string>, 'sheet' | 'headerIndex'>) =>
  (sheet.rows[headerIndex] ?? blankHeader(sheet)).slice(0, MOST_COLUMNS);

const keyOf = (heading: string) => fold(heading).replaceAll(' ', '');

/** "Đơn giá (VNĐ)" has two keys: with its suffix, and without. */
function getHeadingKeys(cell: Cell) {
  const heading = String(cell ?? '').slice(0, LONGEST_HEADING);
  return [keyOf(heading), keyOf(heading.replace(/[([（].*|vn[dđ]\W*$/i, ''))];
}

export function layoutAt<Field extends string>(sheet: Sheet, headerIndex: number, table: FieldTable<Field>) {
  const header = headerOf({ sheet, headerIndex }).map(getHeadingKeys);
  const layout: Layout<Field> = { sheet, headerIndex, columns: {}, contested: [] };
  const freeColumnsNamed = (key: string, form: number) =>
    header.flatMap((keys, column) =>
      keys[form] === key && !Object.values(layout.columns).includes(column) ? [column] : [],
    );

  for (const field of fieldsOf(table)) {
    const [column, rival] =
      table[field].headings
        .map(keyOf)
        .flatMap((key) => [freeColumnsNamed(key, 0), freeColumnsNamed(key, 1)])
        .find((found) => found.length) ?? [];
    if (rival !== undefined) layout.contested.push(field);
    else if (column !== undefined) layout.columns[field] = column;
  }
  return layout;
}

/** The row that names most fields is the header. Where none names any, the first with several cells is. */
export function findLayout<Field extends string>(
  sheets: [Sheet, ...Sheet[]],
  table: FieldTable<Field>,
): Layout<Field> {
  const score = (layout: Layout<Field>) =>
    fieldsOf(layout.columns).length +
    layout.contested.length +
    (headerOf(layout).filter(isFilled).length > 1 ? 0.5 : 0);

  return sheets
    .flatMap((sheet) => sheet.rows.slice(0, HEADER_DEPTH).map((_, index) => layoutAt(sheet, index, table)))
    .reduce((best, layout) => (score(layout) > score(best) ? layout : best));
}

/** Gives a field its column, or none, taking the column from whichever field had it. */
export function withColumn<Field extends string>(
  layout: Layout<Field>,
  field: Field,
  column: number | undefined,
): Layout<Field> {
  const columns = { ...layout.columns };
  for (const other of fieldsOf(columns)) {
    if (other === field || columns[other] === column) delete columns[other];
  }
  if (column !== undefined) columns[field] = column;
  return { ...layout, columns, contested: layout.contested.filter((other) => other !== field) };
}

/** What must be settled before any row is read. */
export function layoutProblems<Field extends string>(layout: Layout<Field>, table: FieldTable<Field>) {
  const row = layout.headerIndex + 1;
  const isContested = (field: Field) => layout.contested.includes(field);
  return fieldsOf(table)
    .filter((field) => isContested(field) || (table[field].required && layout.columns[field] === undefined))
    .map((field) => ({ row, field, code: isContested(field) ? 'several_columns' : 'no_column' }) as const);
}
