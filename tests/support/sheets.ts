import { readFileSync } from 'node:fs';

import { writeWorkbook } from '@/lib/sheets/writeWorkbook';

import { button } from './browser';

const buildFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

export const buildCsvFile = (name, lines) => buildFile(name, lines.join('\r\n'));

export const buildXlsxFile = async (name, rows) =>
  buildFile(name, await writeWorkbook([{ name: 'Sheet1', rows }]));

export async function chooseFile(page, file, buttonLabel = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, buttonLabel, { exact: true }).click();
  await (await fileChooser).setFiles(file);
}

/** Presses a button and returns its download in the form that `chooseFile` takes. */
export async function downloadFile(page, buttonLabel) {
  const downloadEvent = page.waitForEvent('download');
  await button(page, buttonLabel).click();
  const download = await downloadEvent;
  return buildFile(download.suggestedFilename(), readFileSync(await download.path()));
}

/** A row filter of the import preview, by its accessible name: "New: 3". */
export const getPreviewFilter = (page, name) => page.getByRole('radio', { name, exact: true });
