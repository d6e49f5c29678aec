import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { type Cell, MOST_ROWS, SheetError, tidyText } from './sheet';

/** The comma comes last and loses a tie, since names and numbers are full of them. */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

/** What decoding makes of an old code page, or of a file that isn't text. */
const GARBLED = /[\0\ufffd]/;

// Papa's own guess wants rows of equal width, which a title or a group heading defeats.
function separatorOf(text: string) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const rowsSplit = SEPARATORS.map(
    (delimiter) => Papa.parse<string[]>(sample, { delimiter }).data.filter((row) => row.length > 1).length,
  );
  return SEPARATORS[rowsSplit.indexOf(Math.max(...rowsSplit))];
}

/** Exporters write `="0012"` so that Excel keeps the zeros. */
const toCell = (text: string): Cell => tidyText(text.replace(/^="(.*)"$/, '$1')) || null;

export function readCsv(bytes: Uint8Array): Cell[][] {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  if (GARBLED.test(text)) throw new SheetError('not_unicode');

  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    preview: MOST_ROWS + 1,
  });
  const [brokenQuote] = errors;
  if (brokenQuote) throw new SheetError('open_quote', (brokenQuote.row ?? 0) + 1);
  if (data.length > MOST_ROWS) throw new SheetError('too_many_rows');
  return data.map((row) => row.map((text) => (text ? toCell(text) : null)));
}
