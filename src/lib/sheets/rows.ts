import { LIMITS } from '@contracts/limits';
import { fold } from '@rules/text';

import type { CellProblem, CellReader } from './cells';
import { headerOf, type Layout } from './layout';
import { type Cell, isFilled } from './sheet';

export type RowProblem = CellProblem | 'missing' | 'extra_cells';

/** `row` is the number that a spreadsheet shows, and `text` what the cell held. */
export interface Problem<Field extends string = string, Code extends string = string> {
  row: number;
  field: Field | null;
  code: Code | RowProblem;
  text?: string;
}

/** A group heading, a note or a total. */
export type SkippedRow = { row: number; text: string };

const TOTAL = /^(tong|tong cong|tong so|tong tien|cong|total|subtotal|grand total)$/;

/** One row under the header. Reading a cell that makes no sense adds to `problems`. */
export class SheetRow<Field extends string, Code extends string = never> {
  readonly problems: Problem<Field, Code>[] = [];

  constructor(
    readonly number: number,
    readonly cells: Cell[],
    private readonly columns: Layout<Field>['columns'],
  ) {}

  /** Null for a blank cell. Undefined where the file lacks the column, or the cell is a problem. */
  read<Value>(field: Field, reader: CellReader<Value, Code | RowProblem>, column = this.columnOf(field)) {
    if (column === undefined) return undefined;
    const cell = this.cells[column];
    if (!isFilled(cell)) return null;
    const { value, problem } = reader(cell);
    if (problem) this.report(field, problem, String(cell));
    return value;
  }

  /** As `read`, but a blank cell is a problem. */
  require<Value>(field: Field, reader: CellReader<Value, Code | RowProblem>) {
    const value = this.read(field, reader);
    if (value === null) this.report(field, 'missing');
    return value ?? undefined;
  }

  report(field: Field | null, code: Code | RowProblem, text?: string) {
    this.problems.push({ row: this.number, field, code, text: text?.slice(0, LIMITS.nameLength) });
  }

  private columnOf(field: Field): number | undefined {
    return this.columns[field];
  }
}

/**
 * The rows under the header, without empty ones. A repeated header, a total, and a row with
 * fewer than `fewestCells` cells (a group heading or a note) are set aside as skipped.
 */
export function rowsOf<Field extends string, Code extends string = never>(
  { sheet, headerIndex, columns }: Layout<Field>,
  fewestCells = 2,
) {
  const header = headerOf({ sheet, headerIndex });
  const rows: SheetRow<Field, Code>[] = [];
  const skipped: SkippedRow[] = [];

  sheet.rows.forEach((cells, index) => {
    const filled = cells.filter(isFilled);
    if (index <= headerIndex || !filled.length) return;
    const text = String(filled[0]).slice(0, LIMITS.nameLength);
    const repeatsHeader = header.every((heading, column) => heading === (cells[column] ?? null));
    if (filled.length < fewestCells || repeatsHeader || TOTAL.test(fold(text))) {
      skipped.push({ row: index + 1, text });
      return;
    }
    const row = new SheetRow<Field, Code>(index + 1, cells, columns);
    // An unquoted separator, as in 42,000, has pushed the cells along.
    if (cells.slice(header.length).some(isFilled)) row.report(null, 'extra_cells');
    rows.push(row);
  });

  return { rows, skipped };
}
