import { readFile, stat } from 'node:fs/promises';

import { Argument, program } from 'commander';

import { PRODUCT_FIELDS, type ProductField } from '@/features/stock/import/reading/fields';
import { readProducts } from '@/features/stock/import/reading/readProducts';
import { settle } from '@/features/stock/import/reading/settle';
import { proposalFor } from '@/features/supplier/price-list/reading/changes';
import { type Field as CatalogField, PRICE_LIST_FIELDS } from '@/features/supplier/price-list/reading/fields';
import { planImport } from '@/features/supplier/price-list/reading/plan';
import {
  findNonStandardPriceHeading,
  readPriceList,
} from '@/features/supplier/price-list/reading/readPriceList';
import { type FieldTable, findLayout, type Layout, layoutProblems } from '@/lib/sheets/layout';
import { readSheets } from '@/lib/sheets/readSheets';
import { checkFileSize, SheetError } from '@/lib/sheets/sheet';

type Report = { rows: object[]; problems: object[] };

function rejectFile(problems: object[]): Report {
  process.exitCode = 1;
  return { rows: [], problems };
}

async function checkFile<Field extends string>(
  path: string,
  fields: FieldTable<Field>,
  buildReport: (layout: Layout<Field>) => Report,
) {
  try {
    checkFileSize((await stat(path)).size);
    const layout = findLayout(await readSheets(await readFile(path)), fields);
    const columnProblems = layoutProblems(layout, fields);
    if (columnProblems.length > 0) return rejectFile(columnProblems);

    const report = buildReport(layout);
    const isEmpty = report.rows.length === 0 && report.problems.length === 0;
    return isEmpty ? rejectFile([{ row: layout.headerIndex + 1, field: null, code: 'no_rows' }]) : report;
  } catch (error) {
    if (!(error instanceof SheetError)) throw error;
    return rejectFile([{ row: error.row ?? null, field: null, code: error.code, limit: error.limit }]);
  }
}

function buildCatalogReport(layout: Layout<CatalogField>): Report {
  const { added, problems } = planImport(readPriceList(layout), []);
  const heading = findNonStandardPriceHeading(layout);
  const warnings = heading
    ? [
        {
          row: layout.headerIndex + 1,
          field: 'price',
          code: 'non_standard_price',
          text: heading,
          imported: true,
        },
      ]
    : [];
  return {
    rows: added.map(({ row, item }) => ({ row, ...item, proposed: proposalFor(item) })),
    problems: [...warnings, ...problems],
  };
}

function buildProductsReport(layout: Layout<ProductField>): Report {
  const sheet = readProducts(layout);
  const { products, remarks } = settle(sheet);
  const warnings = remarks.map((remark) => ({ ...remark, imported: true }));
  return {
    rows: products,
    problems: [...sheet.faults, ...warnings].sort((left, right) => left.row - right.row),
  };
}

const CHECKS = {
  catalog: (path: string) => checkFile(path, PRICE_LIST_FIELDS, buildCatalogReport),
  products: (path: string) => checkFile(path, PRODUCT_FIELDS, buildProductsReport),
};

program
  .command('check-sheet')
  .description("print as JSON what the app's import reads from an .xlsx or .csv file, with no server")
  .addArgument(new Argument('<kind>').choices(Object.keys(CHECKS)))
  .argument('<file>')
  .action(async (kind: keyof typeof CHECKS, path: string) => {
    console.log(JSON.stringify(await CHECKS[kind](path), null, 2));
  });
