import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { TYPED_PRICE_LIST } from '../support/priceList';
import { KIOTVIET_EXPORT } from '../support/productSheets';
import { runOperator } from '../support/scripts';
import { buildCsvFile } from '../support/sheets';

function runCheckSheet(kind, { name, buffer }) {
  const path = test.info().outputPath(name);
  writeFileSync(path, buffer);
  return runOperator('check-sheet', kind, path);
}

test('check-sheet catalog prints the rows and problems of a price list', async () => {
  expect(JSON.parse(await runCheckSheet('catalog', TYPED_PRICE_LIST))).toMatchObject({
    rows: [{ price: 27_000 }, { price: 1_150_000 }, { proposed: { pack_size: 30 } }, { pack_size: null }],
    problems: [
      { row: 10, code: 'became_number' },
      { row: 11, code: 'not_money' },
    ],
  });
});

test('check-sheet products prints the products and problems of a KiotViet export', async () => {
  expect(JSON.parse(await runCheckSheet('products', KIOTVIET_EXPORT))).toMatchObject({
    rows: [{ row: 2, packs: [{ size: 100 }] }, { row: 4 }, { row: 5 }, { row: 6 }],
    problems: [
      { row: 4, code: 'stock_not_whole', imported: true },
      { row: 6, code: 'negative_stock', imported: true },
      { row: 7, code: 'not_number' },
    ],
  });
});

test('check-sheet exits with 1 for a file that has only a header', async () => {
  await expect(runCheckSheet('catalog', buildCsvFile('bảng giá.csv', ['Tên,Giá']))).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('"no_rows"'),
  });
});
