import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { shareFile } from './files';
import type { Html } from './html';

export interface Printable {
  /** Without an ending. */
  name: string;
  page: Html;
  paperMm: { width: number; height: number };
}

const POINTS_PER_MM = 72 / 25.4;

const optionsFor = ({ page, paperMm }: Printable) => ({
  html: page.markup,
  width: Math.round(paperMm.width * POINTS_PER_MM),
  height: Math.round(paperMm.height * POINTS_PER_MM),
});

export async function printPage(printable: Printable) {
  // iOS also rejects when the user just closes its dialog, which itself shows a printer's faults.
  await Print.printAsync(optionsFor(printable)).catch(() => undefined);
}

export async function sharePdf(printable: Printable) {
  const { uri } = await Print.printToFileAsync(optionsFor(printable));
  await shareFile(`${printable.name}.pdf`, await new File(uri).bytes(), 'application/pdf');
}
