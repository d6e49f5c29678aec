import { readFile, stat } from 'node:fs/promises';

import { Argument, program } from 'commander';

import { PRODUCT_FIELDS } from '@/features/stock/import/reading/fields';
import { readProducts } from '@/features/stock/import/reading/readProducts';
import { settle } from '@/features/stock/import/reading/settle';
import { proposalFor } from '@/features/supplier/price-list/reading/changes';
import { PRICE_LIST_FIELDS } from '@/features/supplier/price-list/reading/fields';
import { planImport } from '@/features/supplier/price-list/reading/plan';
import { readPriceList } from '@/features/supplier/price-list/reading/readPriceList';
import { type FieldTable, findLayout, type Layout, layoutProblems } from '@/lib/sheets/layout';
import { readSheets } from '@/lib/sheets/readSheets';
import { checkFileSize, SheetError } from '@/lib/sheets/sheet';

type Understood = { rows: object[]; problems: object[] };

function unreadable(problems: object[]): Understood {
  process.exitCode = 1;
  return { rows: [], problems };
}

const reader =
  <Field extends string>(fields: FieldTable<Field>, read: (layout: Layout<Field>) => Understood) =>
  async (path: string) => {
    try {
      checkFileSize((await stat(path)).size);
      const layout = findLayout(await readSheets(await readFile(path)), fields);
      const problems = layoutProblems(layout, fields);
      return problems.length ? unreadable(problems) : read(layout);
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      return unreadable([{ row: error.row ?? null, field: null, code: error.code, limit: error.limit }]);
    }
  };

const READERS = {
  catalog: reader(PRICE_LIST_FIELDS, (layout) => {
    const { added, problems } = planImport(readPriceList(layout), []);
    return { rows: added.map(({ row, item }) => ({ row, ...item, proposed: proposalFor(item) })), problems };
  }),
  products: reader(PRODUCT_FIELDS, (layout) => {
    const sheet = readProducts(layout);
    const { products, remarks } = settle(sheet);
    const imported = remarks.map((remark) => ({ ...remark, imported: true }));
    return {
      rows: products,
      problems: [...sheet.faults, ...imported].sort((one, other) => one.row - other.row),
    };
  }),
};

program
  .command('check-sheet')
  .description("print as JSON what the app's import reads from an .xlsx or .csv file, with no server")
  .addArgument(new Argument('<kind>').choices(Object.keys(READERS)))
  .argument('<file>')
  .action(async (kind: keyof typeof READERS, path: string) => {
    console.log(JSON.stringify(await READERS[kind](path), null, 2));
  });
