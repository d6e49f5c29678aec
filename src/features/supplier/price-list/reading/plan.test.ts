import fc from 'fast-check';

import { findLayout, layoutProblems } from '@/lib/sheets/layout';
import { readCsv } from '@/lib/sheets/readCsv';

import { BLANK_ITEM, PRICE_LIST_FIELDS } from './fields';
import { planImport } from './plan';
import { findNonStandardPriceHeading, readPriceList } from './readPriceList';

const parseLayout = (lines) =>
  findLayout([{ name: '', rows: readCsv(Buffer.from(lines.join('\n'))) }], PRICE_LIST_FIELDS);

/** Each catalog item's id is its index in `items`. */
function planCsv(lines, items = []) {
  const defaults = { ...BLANK_ITEM, name: 'Oresol', price: 1_000, in_use: false };
  const catalog = items.map((item, id) => ({ ...defaults, ...item, id }));
  return planImport(readPriceList(parseLayout(lines)), catalog);
}

describe('reading', () => {
  test('skips titles, group headings, repeated headers and totals', () => {
    const header = 'TEN HANG,don_gia';
    const plan = planCsv(['Bảng giá', '', header, 'NHÓM A', 'Oresol,1k', header, 'Tổng cộng,1000']);
    expect(plan).toMatchObject({ added: [{ row: 5, item: { name: 'Oresol', price: 1_000 } }], problems: [] });
  });

  test.each([
    ['Kẽm 70mg', 'missing'],
    ['Bông,42,000', 'extra_cells'],
  ])('reports the row "%s" as %s', (line, code) => {
    expect(planCsv(['Tên,Giá', line])).toMatchObject({ added: [], problems: [{ row: 2, code }] });
  });

  test('prefers the price column that includes VAT', () => {
    expect(parseLayout(['Tên,Đơn giá (chưa VAT),Đơn giá (có VAT)']).columns.price).toBe(2);
  });

  test.each(['Đơn giá (chưa gồm VAT)', 'Giá (nghìn đồng)', 'Giá (x1.000đ)', 'Price (USD)'])(
    'flags the price heading %s',
    (heading) => {
      expect(findNonStandardPriceHeading(parseLayout([`Tên,${heading}`]))).toBe(heading);
    },
  );

  test.each(['Đơn giá (VNĐ)', 'Giá sau thuế'])('accepts the price heading %s', (heading) => {
    expect(findNonStandardPriceHeading(parseLayout([`Tên,${heading}`]))).toBeUndefined();
  });

  test('reports two equally likely price columns', () => {
    expect(layoutProblems(parseLayout(['Tên,Giá (hộp),Giá (viên)']), PRICE_LIST_FIELDS)).toEqual([
      { row: 1, field: 'price', code: 'several_columns' },
    ]);
  });

  test.each([
    ['SĐK', '893900000126 (VD-00001-18)', { reg_no: '893900000126', old_reg_no: 'VD-00001-18' }],
    ['Tồn kho', 'Tạm hết', { in_stock: false }],
    ['Tồn kho', '0', { in_stock: false }],
    ['Tồn kho', '120', { in_stock: true }],
  ])('reads %s "%s" as %j', (heading, cell, expected) => {
    expect(planCsv([`Name,Price,${heading}`, `Oresol,500,${cell}`]).added[0].item).toMatchObject(expected);
  });
});

describe('matching', () => {
  const HEADER = 'Mã,Mã vạch,Tên,Hãng,Giá';
  const CATALOG = [
    { code: 'A1', name: 'Bông' },
    { barcode: '0036000291452' },
    { maker: 'Lá Me' },
    { maker: 'Cù Lao' },
  ];

  test.each([
    ['code', 'A1,,Tên mới,,1000', 0, { name: 'Tên mới' }],
    ['barcode', ',036000291452,Tên mới,,1000', 1, { name: 'Tên mới' }],
    ['name and maker', ',,Oresol,Cù Lao,3000', 3, { price: 3_000 }],
  ])('finds an item by %s', (_, line, expectedId, expectedChanges) => {
    const { changed } = planCsv([HEADER, line], CATALOG);
    expect(changed.map(({ before, changes }) => [before.id, changes])).toEqual([
      [expectedId, expectedChanges],
    ]);
  });

  test('adds a row that has a known name and a different code', () => {
    expect(planCsv([HEADER, 'B2,,Bông,,1000'], CATALOG).added).toMatchObject([{ item: { code: 'B2' } }]);
  });

  test('leaves a field unchanged when the file has no column for it', () => {
    const item = {
      maker: 'Lá Me',
      barcode: '111',
      in_stock: false,
      min_order_qty: 5,
      rx: true,
      pack_size: 40,
    };
    expect(planCsv(['Tên,Giá', 'Oresol,2000'], [item]).changed[0].changes).toEqual({ price: 2_000 });
  });

  test.each(['A', 'a'])('reports the code %s as a duplicate of A', (code) => {
    const { problems } = planCsv(['Mã,Tên,Giá', 'A,Oresol,1', `${code},Bông,1`]);
    expect(problems).toMatchObject([{ row: 3, code: 'repeated', text: '2' }]);
  });

  test('reports a row that differs from another only by the default unit as a duplicate', () => {
    const { problems } = planCsv(['Tên,ĐVT,Giá', 'Oresol,Hộp,1', 'Oresol,,1']);
    expect(problems).toMatchObject([{ row: 3, code: 'repeated' }]);
  });

  test('reports a row that matches several items', () => {
    expect(planCsv(['Tên,Giá', 'Oresol,5'], CATALOG).problems).toMatchObject([
      { row: 2, code: 'several_items' },
    ]);
  });

  test('does not match an ambiguous barcode to a third item by name', () => {
    const items = [{ name: 'A', barcode: '111' }, { name: 'B', barcode: '111' }, { name: 'Oresol' }];
    expect(planCsv([HEADER, ',111,Oresol,,5'], items).problems).toMatchObject([{ code: 'several_items' }]);
  });

  test.each([
    ['an ambiguous row', 'Oresol,5', [0]],
    ['an invalid row', 'Bông,Liên hệ', [1, 2, 3]],
  ])('does not list the items of %s as absent', (_, line, expectedIds) => {
    expect(planCsv(['Tên,Giá', line], CATALOG).absent.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('an item with a manually set pack size', () => {
  const ITEM = { code: 'A', packing: 'Hộp 10 hoặc 20 gói', pack_size: 20, base_unit: 'gói' };
  const planPacking = (packing, overrides) =>
    planCsv(['Mã,Tên,Quy cách,Giá', `A,Oresol,${packing},1000`], [{ ...ITEM, ...overrides }]);

  test('keeps the size while the packing text is the same', () => {
    expect(planPacking(ITEM.packing).unchanged).toHaveLength(1);
  });

  test('takes the size of a new packing text', () => {
    expect(planPacking('Hộp 40 gói').changed[0].changes).toEqual({ packing: 'Hộp 40 gói', pack_size: 40 });
  });

  test('rejects a new size once it is in use', () => {
    expect(planPacking('Hộp 40 gói', { in_use: true }).problems).toMatchObject([{ code: 'pack_fixed' }]);
  });

  test('is restored from the archive by a row with the same pack', () => {
    const { changed } = planPacking(ITEM.packing, { in_use: true, archived: true });
    expect(changed[0].changes).toEqual({ archived: false });
  });

  test('stays archived when the row has a different pack', () => {
    const plan = planPacking('Hộp 40 gói', { in_use: true, archived: true });
    expect(plan).toMatchObject({ added: [{ item: { pack_size: 40 } }], changed: [] });
  });
});

describe('for any file and catalog', () => {
  const SEEDED = { seed: 9, numRuns: 300 };
  const REQUIRED_CELLS = { Tên: ['Oresol', 'ORESOL', 'Kẽm (c/100v)'], Giá: ['1000', '2000'] };
  const OPTIONAL_CELLS = {
    Mã: ['', '', 'A', 'B', 'C'],
    'Mã vạch': ['', '', '111', '222'],
    Hãng: ['', 'Cù Lao'],
    'Quy cách': ['', 'Hộp 10 gói', 'Chai 5 hoặc 9 viên'],
    ĐVT: ['', 'Hộp', 'gói'],
  };
  const CELLS = { ...OPTIONAL_CELLS, ...REQUIRED_CELLS };

  const csvArbitrary = fc.subarray(Object.keys(OPTIONAL_CELLS)).chain((optionalHeadings) => {
    const header = [...optionalHeadings, ...Object.keys(REQUIRED_CELLS)];
    const rowArbitrary = fc.tuple(...header.map((heading) => fc.constantFrom(...CELLS[heading])));
    return fc
      .array(rowArbitrary, { maxLength: 6 })
      .map((rows) => [header, ...rows].map((row) => row.join(',')));
  });

  function applyImport(lines, items) {
    const { added, changed } = planCsv(lines, items);
    const updated = items.map((item, id) => changed.find(({ before }) => before.id === id)?.item ?? item);
    return [...updated, ...added.map(({ item }) => item)];
  }

  const catalogArbitrary = csvArbitrary.map((lines) => applyImport(lines, []));
  const assertProperty = (predicate) =>
    fc.assert(fc.property(csvArbitrary, catalogArbitrary, predicate), SEEDED);

  test('every row has exactly one result', () => {
    assertProperty((lines, catalog) => {
      const { added, changed, unchanged, problems } = planCsv(lines, catalog);
      const rowNumbers = [...added, ...changed, ...unchanged, ...problems].map(({ row }) => row);
      expect(rowNumbers.sort()).toEqual(lines.slice(1).map((_, index) => index + 2));
    });
  });

  test('item codes stay unique', () => {
    assertProperty((lines, catalog) => {
      const codes = applyImport(lines, catalog).flatMap(({ code }) => code ?? []);
      expect(new Set(codes).size).toBe(codes.length);
    });
  });

  // A rejected row may become importable once the other rows are saved.
  test('importing a file without rejected rows is idempotent', () => {
    assertProperty((lines, catalog) => {
      fc.pre(planCsv(lines, catalog).problems.length === 0);
      expect(planCsv(lines, applyImport(lines, catalog))).toMatchObject({ added: [], changed: [] });
    });
  });
});
