import fc from 'fast-check';

import { findLayout } from '@/lib/sheets/layout';
import { importProducts } from '@contracts/productImport';

import { PRODUCT_FIELDS } from './fields';
import { readProducts } from './readProducts';
import { NO_CHOICES, settle } from './settle';

const SEEDED = { seed: 4, numRuns: 60 };

const formatProblems = (problems) => problems.map(({ row, code }) => `${row} ${code}`).sort();

/** `lines` are pipe-delimited rows. */
function parseSheet(lines, choices = {}) {
  const rows = lines.map((line) => line.split('|').map((cell) => cell.trim() || null));
  const sheet = readProducts(findLayout([{ name: '', rows }], PRODUCT_FIELDS));
  const { products, remarks } = settle(sheet, { ...NO_CHOICES, ...choices });
  return { products, errors: formatProblems(sheet.faults), warnings: formatProblems(remarks) };
}

describe('a KiotViet export', () => {
  const HEADER =
    'Nhóm hàng(3 Cấp)|Mã hàng|Tên hàng|Giá bán|Giá vốn|Tồn kho|Dự kiến hết hàng|ĐVT|Mã ĐVT Cơ bản|Quy đổi|Đang kinh doanh|Lô 1|Hạn sử dụng 1|Tồn 1|Lô 2|Hạn sử dụng 2|Tồn 2';
  const BASE_ROW =
    'Thuốc|SP1|Loratadin|1,600.0|810.5|45.0|30 ngày|Viên||1.0|1|0226|28/02/2029|15|0926|01/09/2029|30';
  const PACK_ROW =
    'Thuốc|SP2|Loratadin|45,000.0|24,315.0|1.5|30 ngày|HỘP|SP1|30.0|1|0226|28/02/2029|0.5|0926|01/09/2029|1';
  const DEVICE_ROW = 'Dụng cụ>>Đo|012345678905|Nhiệt kế|0.0|0.0|4.0|---|||1.0|0';
  const buildStockRow = (total, lotCells) =>
    `Thuốc|SP9|Smecta|120,000.0|90,000.0|${total}|---|Hộp||1.0|1|${lotCells}`;

  test.each([
    ['after', [BASE_ROW, PACK_ROW]],
    ['before', [PACK_ROW, BASE_ROW]],
  ])('attaches a pack row that comes %s its base row', (_, lines) => {
    expect(parseSheet([HEADER, ...lines])).toMatchObject({
      products: [{ unit: 'viên', sell_price: 1_600, packs: [{ name: 'hộp', size: 30, price: 45_000 }] }],
      errors: [],
      warnings: [],
    });
  });

  test('reads lots from the base row only', () => {
    expect(parseSheet([HEADER, BASE_ROW, PACK_ROW]).products[0].lots).toEqual([
      { lot_no: '0226', expiry: '2029-02-28', qty: 15, amount: 12_158 },
      { lot_no: '0926', expiry: '2029-09-01', qty: 30, amount: 24_315 },
    ]);
  });

  test.each([
    ['daily use from stock and days left', BASE_ROW, { estimated_daily_use: 1.5 }],
    ['no daily use from "---"', DEVICE_ROW, { estimated_daily_use: undefined }],
    ['no barcode from an internal code', BASE_ROW, { barcode: null }],
    ['the barcode from a GTIN code', DEVICE_ROW, { barcode: '012345678905' }],
    ['no price from a price of 0', DEVICE_ROW, { sell_price: null }],
    ['a medicine from its group', BASE_ROW, { is_medicine: true }],
    ['a non-medicine from its group', DEVICE_ROW, { is_medicine: false }],
    ['archived from an inactive row', DEVICE_ROW, { archived: true }],
  ])('derives %s', (_, line, expected) => {
    expect(parseSheet([HEADER, line]).products).toMatchObject([expected]);
  });

  test('defaults a missing unit, with a warning', () => {
    expect(parseSheet([HEADER, DEVICE_ROW])).toMatchObject({
      products: [{ unit: 'cái' }],
      warnings: ['2 no_unit'],
    });
  });

  test.each([
    ['negative', '-3.0', '', [], ['2 negative_stock']],
    ['within 0.05 of an integer', '1.95', '', [{ qty: 2 }], []],
    ['fractional', '1.94', '', [{ qty: 1 }], ['2 stock_not_whole']],
    ['written with three decimals', '1.333', '', [{ qty: 1 }], ['2 stock_not_whole']],
    ['two receipts of one lot', '5.0', 'A|01/2029|2.5|A|01/2029|2.5', [{ lot_no: 'A', qty: 5 }], []],
    ['one lot listed twice', '4.0', 'A|01/2029|4|A|01/2029|4', [{ lot_no: 'A', qty: 4 }], []],
    ['more than its lots', '9.0', 'A|01/2020|4', [{ qty: 4 }, { lot_no: null, qty: 5 }], ['2 lots_differ']],
    ['less than its lots', '3.0', 'A|01/2029|4', [{ lot_no: 'A', qty: 4 }], ['2 lots_differ']],
  ])('reads stock that is %s', (_, total, lotCells, lots, warnings) => {
    expect(parseSheet([HEADER, buildStockRow(total, lotCells)])).toMatchObject({
      products: [{ lots }],
      warnings,
    });
  });

  test('converts fractional stock to a chosen smaller unit', () => {
    const choices = { smallerUnits: { 2: { unit: 'gói', size: 30 } } };
    expect(parseSheet([HEADER, buildStockRow('1.33', 'A|01/2029|1.33')], choices)).toMatchObject({
      products: [
        {
          unit: 'gói',
          sell_price: 4_000,
          packs: [{ name: 'hộp', size: 30, price: 120_000 }],
          lots: [{ qty: 40, amount: 120_000 }],
        },
      ],
      warnings: [],
    });
  });

  test("prefers the owner's choice of medicine groups to the default", () => {
    const choices = { medicines: new Map([['thuốc', false]]) };
    expect(parseSheet([HEADER, BASE_ROW], choices).products).toMatchObject([{ is_medicine: false }]);
  });

  test('reads the same numbers in English and Vietnamese notation', () => {
    const recordArbitrary = fc.record({
      price: fc.integer({ min: 1, max: 9_000_000 }),
      costHundredths: fc.nat(9_000_000),
      qty: fc.integer({ min: 1, max: 20_000 }),
    });
    const property = fc.property(
      fc.array(recordArbitrary, { maxLength: 5 }),
      fc.constantFrom('en', 'vi'),
      fc.nat(2),
      (records, locale, minimumFractionDigits) => {
        const lines = records.map(({ price, costHundredths, qty }, index) => {
          const cells = [price, costHundredths / 100, qty].map((value) =>
            value.toLocaleString(locale, { minimumFractionDigits }),
          );
          return `|SP${index}|Kẽm|${cells.join('|')}||ống`;
        });
        expect(parseSheet([HEADER, ...lines]).products).toMatchObject(
          records.map(({ price, costHundredths, qty }) => ({
            sell_price: price,
            lots: [{ qty, amount: Math.floor((costHundredths * qty + 50) / 100) }],
          })),
        );
      },
    );
    fc.assert(property, SEEDED);
  });
});

describe('a plain sheet', () => {
  const HEADER = 'TÊN THUỐC|đvt|Quy đổi|Giá bán (đ)|Số lượng|Số lô|HSD|Hãng sản xuất|Kê đơn|Mã vạch';
  const FIRST_ROW = 'Amoxicillin 500mg|viên||1.500|1.200|A1|31/3/28|DHG|x|K1';

  test.each([
    ['the same name', 'amoxicillin 500 mg||||80|A2|06/2028', []],
    ['no name', '||||80|A2|2028-06-30', ['3 continues_row']],
  ])('reads a following row with %s as a second lot', (_, line, warnings) => {
    const lots = [
      { qty: 1_200, expiry: '2028-03-31' },
      { qty: 80, expiry: '2028-06-30' },
    ];
    expect(parseSheet([HEADER, FIRST_ROW, line])).toMatchObject({ products: [{ lots }], warnings });
  });

  test('derives a missing pack price from the unit price', () => {
    expect(parseSheet([HEADER, FIRST_ROW, 'Amoxicillin 500mg|vỉ|10']).products).toMatchObject([
      { packs: [{ name: 'vỉ', size: 10, price: 15_000 }] },
    ]);
  });

  test('reads the same name from another maker as another product', () => {
    const { products } = parseSheet([HEADER, FIRST_ROW, 'Amoxicillin 500mg|viên||2k|5|||Imexpharm']);
    expect(products).toMatchObject([{ maker: 'DHG' }, { maker: 'Imexpharm' }]);
  });

  test('reads a blank prescription cell as false when another row has a value', () => {
    expect(parseSheet([HEADER, FIRST_ROW, 'Kẽm|ống']).products).toMatchObject([{ rx: true }, { rx: false }]);
  });

  test('leaves rx undefined when the whole prescription column is blank', () => {
    expect(parseSheet([HEADER, 'Cefixim|viên']).products[0].rx).toBeUndefined();
  });

  test.each([
    { lines: ['Kẽm|ống||12,5'], errors: ['2 not_money'] },
    { lines: ['Kẽm|ống||Liên hệ'], errors: ['2 not_number'] },
    { lines: ['Kẽm|ống|||1.5', 'Kẽm|ống|||1.500'], errors: ['2 with_row', '3 unclear_number'] },
    {
      lines: ['Kẽm|ống|||1|A|02/07/2029', 'Sắt|ống|||1|A|01/18/2029'],
      errors: ['2 month_first', '3 month_first'],
    },
    { lines: ['Kẽm|ống|||1|A|31/02/2029', 'Kẽm|hộp|20|9000'], errors: ['2 not_day', '3 with_row'] },
    { lines: ['Kẽm|hộp|20|9000'], errors: ['2 no_base'] },
    { lines: ['|ống||9000'], errors: ['2 missing'] },
  ])('rejects $lines as $errors', ({ lines, errors }) => {
    expect(parseSheet([HEADER, ...lines])).toMatchObject({ products: [], errors });
  });

  test.each([
    ['lot_repeated', 'Amoxicillin 500mg|viên|||5|A1|31/3/28', { lots: [{ qty: 1_205 }] }],
    ['other_price', 'Amoxicillin 500mg|viên||600', { sell_price: 1_500 }],
    ['pack_stock', 'Amoxicillin 500mg|hộp|20||3', { lots: [{ qty: 1_200 }] }],
    ['barcode_repeated', 'Amoxicillin 500mg|hộp|20|||||||K1', { barcode: 'K1', packs: [{ barcode: null }] }],
  ])('imports a second row with the warning %s', (code, line, expected) => {
    expect(parseSheet([HEADER, FIRST_ROW, line])).toMatchObject({
      products: [expected],
      warnings: [`3 ${code}`],
    });
  });

  test("rejects a product whose only identifier is another product's barcode", () => {
    expect(parseSheet([HEADER, FIRST_ROW, 'Sắt|ống||||||||K1']).errors).toEqual(['3 code_repeated']);
  });
});

describe('for any cell values', () => {
  const HEADER = 'Tên|ĐVT|Quy đổi|Giá bán|Giá vốn|Tồn kho|Tồn nhỏ nhất|Mã vạch|Mã hàng|Dự kiến hết hàng';
  const cellArbitrary = fc.oneof(
    fc.constant(''),
    fc.constantFrom('0', '1', '10', '0.4', '-2', '1.500', '999999', '1tr2', 'x'),
  );
  const lineArbitrary = fc
    .tuple(fc.constantFrom('Kẽm', 'Sắt', ''), fc.array(cellArbitrary, { minLength: 9, maxLength: 9 }))
    .map(([name, cells]) => [name, ...cells].join('|'));
  const sheetArbitrary = fc
    .array(lineArbitrary, { maxLength: 8 })
    .map((lines) => [HEADER, 'Oresol|gói', ...lines]);

  test('the products satisfy the import contract', () => {
    fc.assert(
      fc.property(sheetArbitrary, (lines) => {
        const { products } = parseSheet(lines);
        expect(importProducts.input.safeParse({ products }).error).toBeUndefined();
      }),
      SEEDED,
    );
  });

  test('barcodes are unique across products and packs', () => {
    fc.assert(
      fc.property(sheetArbitrary, (lines) => {
        const barcodes = parseSheet(lines)
          .products.flatMap((product) => [product, ...product.packs])
          .flatMap(({ barcode }) => barcode ?? []);
        expect(new Set(barcodes).size).toBe(barcodes.length);
      }),
      SEEDED,
    );
  });
});
