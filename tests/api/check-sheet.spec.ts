import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { TYPED_PRICE_LIST } from '../support/priceList';
import { KIOTVIET_EXPORT } from '../support/productSheets';
import { buildCsvFile } from '../support/sheets';

function runCheckSheet(kind, { name, buffer }) {
  const path = test.info().outputPath(name);
  writeFileSync(path, buffer);
  const args = ['--import', 'tsx', 'ops/main.ts', 'check-sheet', kind, path];
  const { status, stdout } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  return { exitCode: status, ...JSON.parse(stdout) };
}

test('check-sheet catalog prints the rows and problems of a price list', () => {
  expect(runCheckSheet('catalog', TYPED_PRICE_LIST)).toMatchObject({
    exitCode: 0,
    rows: [{ price: 27_000 }, { price: 1_150_000 }, { proposed: { pack_size: 30 } }, { pack_size: null }],
    problems: [
      { row: 10, code: 'became_number' },
      { row: 11, code: 'not_money' },
    ],
  });
});

test('check-sheet products prints the products and problems of a KiotViet export', () => {
  expect(runCheckSheet('products', KIOTVIET_EXPORT)).toMatchObject({
    exitCode: 0,
    rows: [{ row: 2, packs: [{ size: 100 }] }, { row: 4 }, { row: 5 }, { row: 6 }],
    problems: [
      { row: 4, code: 'stock_not_whole', imported: true },
      { row: 6, code: 'negative_stock', imported: true },
      { row: 7, code: 'not_number' },
    ],
  });
});

test('check-sheet exits with 1 for a file that has only a header', () => {
  expect(runCheckSheet('catalog', buildCsvFile('bảng giá.csv', ['Tên,Giá']))).toMatchObject({
    exitCode: 1,
    problems: [{ code: 'no_rows' }],
  });
});
