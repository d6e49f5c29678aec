import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';

type Value = string | number | null;
export type NamedSheet = { name: string; rows: Value[][] };

const COLUMN_WIDTH = { min: 10, max: 48, padding: 3 };
const ROWS_MEASURED = 200;

// The text format keeps a barcode's zeros, and "=…" as text, even after someone edits the cell.
function bodyCell(value: Value): Cell {
  if (typeof value !== 'number') return { type: String, value: value ?? undefined, format: '@' };
  return { type: Number, value, format: Number.isInteger(value) ? '#,##0' : '#,##0.0#' };
}

function columnWidth(rows: Value[][], column: number) {
  const lengths = rows.slice(0, ROWS_MEASURED).map((row) => String(row[column] ?? '').length);
  return Math.min(COLUMN_WIDTH.max, Math.max(COLUMN_WIDTH.min, ...lengths) + COLUMN_WIDTH.padding);
}

export async function writeWorkbook(sheets: NamedSheet[]): Promise<Uint8Array> {
  const workbook = writeXlsxFile(
    sheets.map(({ name, rows }) => {
      const [header = [], ...body] = rows;
      return {
        sheet: name,
        stickyRowsCount: 1,
        columns: header.map((_, column) => ({ width: columnWidth(rows, column) })),
        data: [
          header.map((heading): Cell => ({ type: String, value: String(heading ?? ''), fontWeight: 'bold' })),
          ...body.map((row) => row.map(bodyCell)),
        ],
      };
    }),
  );
  // Not `toBlob`: React Native can't make a Blob from bytes.
  return new Uint8Array(await workbook.toArrayBuffer());
}
