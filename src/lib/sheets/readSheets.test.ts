import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

import { LIMITS } from '@contracts/limits';

import { readSheets } from './readSheets';
import { SheetError, tidyText } from './sheet';
import { writeWorkbook } from './writeWorkbook';

const SEEDED = { seed: 11, numRuns: 150 };
const SHEET_ENTRY = 'xl/worksheets/sheet1.xml';
const TABLE = [
  ['Tên hàng', 'Giá'],
  ['Dầu gió đỏ 1,5ml', '12.000'],
];

const buildWorkbook = (rows) => writeWorkbook([{ name: 'Giá', rows }]);
const readFirstSheet = async (bytes) => (await readSheets(bytes))[0].rows;

/** Returns 'ok' or the `SheetError` code. Any other error fails the test. */
async function getReadStatus(bytes) {
  try {
    await readSheets(bytes);
    return 'ok';
  } catch (error) {
    if (error instanceof SheetError) return error.code;
    throw error;
  }
}

async function buildWorkbookWithXml(rowsXml) {
  const entries = unzipSync(await buildWorkbook(TABLE));
  const sheetXml = strFromU8(entries[SHEET_ENTRY]).replace('</sheetData>', `${rowsXml}</sheetData>`);
  return zipSync({ ...entries, [SHEET_ENTRY]: strToU8(sheetXml) });
}

/** Overwrites the sheet's uncompressed size in the zip's central directory. */
async function buildWorkbookWithDeclaredSize(size) {
  const SIZE_OFFSET_BEFORE_NAME = 22;
  // fflate rejects a compression ratio above 1032, so the entry needs incompressible content.
  const padding = fc.sample(fc.uuid(), { seed: 1, numRuns: 9_000 }).join('');
  const bytes = Buffer.from(await buildWorkbookWithXml(`<!--${padding}-->`));
  bytes.writeUInt32LE(size, bytes.lastIndexOf(SHEET_ENTRY) - SIZE_OFFSET_BEFORE_NAME);
  return bytes;
}

const textArbitrary = fc.string({ unit: fc.constantFrom(...'aĐễ0 ,;|"\n\t<&'), maxLength: 12 });
const nonBlankArbitrary = textArbitrary.map((text) => `x${text}`);
const rowsArbitrary = fc.array(fc.tuple(textArbitrary, nonBlankArbitrary), { maxLength: 8 });
const normalizeRows = (rows) => rows.map((row) => row.map((text) => tidyText(text) || null));

test('reads the same CSV with any delimiter, line ending and Unicode encoding', async () => {
  const encoderArbitrary = fc.constantFrom(
    (text) => Buffer.from(text),
    (text) => Buffer.from(`\ufeff${text.normalize('NFD')}`),
    (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
    (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  );
  const dialectArbitrary = fc.record({
    delimiter: fc.constantFrom(...',;\t|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
  });
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, dialectArbitrary, encoderArbitrary, async (body, dialect, encodeText) => {
      const rows = [['Báo giá'], [''], ...TABLE, ...body];
      expect(await readFirstSheet(encodeText(Papa.unparse(rows, dialect)))).toEqual(normalizeRows(rows));
    }),
    SEEDED,
  );
});

describe('a workbook', () => {
  test('round-trips any text', async () => {
    await fc.assert(
      fc.asyncProperty(rowsArbitrary, async (body) => {
        const rows = [...TABLE, ...body];
        expect(await readFirstSheet(await buildWorkbook(rows))).toEqual(normalizeRows(rows));
      }),
      { ...SEEDED, numRuns: 20 },
    );
  });

  test.each(['=1+1', '+84 28', '@SUM(A1)', '007'])('stores %s as text', async (text) => {
    expect(await readFirstSheet(await buildWorkbook([['Tên'], [text]]))).toEqual([['Tên'], [text]]);
  });

  test('keeps row numbers across empty rows', async () => {
    const rows = await readFirstSheet(await buildWorkbookWithXml('<row r="5"><c r="B5"><v>7</v></c></row>'));
    expect(rows[4]).toEqual([null, 7]);
  });

  test.each([
    ['a result to 15 digits', '<c r="B3"><f>B2*1.1</f><v>46200.000000000007</v></c>', 46_200],
    ['an error as its text', '<c r="B3" t="e"><f>NA()</f><v>#N/A</v></c>', '#N/A'],
  ])('with a formula gives %s', async (_, cellXml, expected) => {
    const rows = await readFirstSheet(await buildWorkbookWithXml(`<row r="3">${cellXml}</row>`));
    expect(rows[2]).toEqual([null, expected]);
  });
});

test.each([
  ['empty', ' ;;\n\n'],
  ['old_excel', [0xd0, 0xcf, 0x11, 0xe0, 0xa1]],
  ['not_a_sheet', zipSync({ 'word/document.xml': strToU8('<a/>') })],
  ['not_unicode', Buffer.from('Tên,Giá', 'latin1')],
  ['open_quote', 'a,b\n"c,d\ne,f'],
])('rejects an unreadable file as %s', async (expected, content) => {
  expect(await getReadStatus(Buffer.from(content))).toBe(expected);
});

describe('limits', () => {
  const ROW_CASES = [
    [LIMITS.importRows, 'ok'],
    [LIMITS.importRows + 1, 'too_many_rows'],
  ];

  test.each(ROW_CASES)('a CSV with a header and %i rows is %s', async (rowCount, expected) => {
    expect(await getReadStatus(Buffer.from('a,b\n'.repeat(1 + rowCount)))).toBe(expected);
  });

  test.each(ROW_CASES)('a workbook with a header and %i rows is %s', async (rowCount, expected) => {
    const rowNumbers = Array.from({ length: 1 + rowCount }, (_, index) => index + 1).slice(TABLE.length);
    const rowsXml = rowNumbers.map((row) => `<row r="${row}"><c r="A${row}"><v>1</v></c></row>`).join('');
    expect(await getReadStatus(await buildWorkbookWithXml(rowsXml))).toBe(expected);
  });

  test.each([
    [LIMITS.importBytes, 'ok'],
    [LIMITS.importBytes + 1, 'too_large'],
  ])('a file of %i bytes is %s', async (byteCount, expected) => {
    expect(await getReadStatus(Buffer.alloc(byteCount, 'a'))).toBe(expected);
  });

  test('rejects a workbook that declares more than the unpacked limit', async () => {
    const workbook = await buildWorkbookWithDeclaredSize(LIMITS.importUnpackedBytes + 1);
    expect(await getReadStatus(workbook)).toBe('too_large_unpacked');
  });

  test('rejects a workbook that understates its unpacked size', async () => {
    expect(await getReadStatus(await buildWorkbookWithDeclaredSize(5_000))).toBe('not_a_sheet');
  });

  test.each([
    ['cell', '<row r="40000"><c r="XFD40000"><v>1</v></c></row>'],
    ['row', '<row r="2000000000"/>'],
  ])('rejects a workbook whose distant %s would exhaust memory', async (_, rowsXml) => {
    expect(await getReadStatus(await buildWorkbookWithXml(rowsXml))).toBe('too_many_cells');
  });
});

test('rejects a truncated workbook', async () => {
  const ZIP_SIGNATURE_BYTES = 4;
  const workbook = await buildWorkbook(TABLE);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: ZIP_SIGNATURE_BYTES, max: workbook.length - 1 }), async (length) => {
      expect(await getReadStatus(workbook.slice(0, length))).toBe('not_a_sheet');
    }),
    SEEDED,
  );
});

test('throws only SheetError for random or corrupted bytes', async () => {
  const workbook = await buildWorkbook(TABLE);
  const corruptedArbitrary = fc
    .tuple(fc.nat(workbook.length - 1), fc.nat(255))
    .map(([index, byte]) => workbook.with(index, byte));
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), corruptedArbitrary), async (bytes) => {
      await expect(getReadStatus(bytes)).resolves.toEqual(expect.any(String));
    }),
    SEEDED,
  );
});
