import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { shareFile } from './files';
import type { Html } from './html';

export interface Printable {
  /** Without an ending. */
  name: string;
  page: Html;
  /** iOS takes the margin from here, and the others from the page's own `@page` rule. */
  paperMm: { width: number; height: number; margin?: number };
}

const POINTS_PER_MM = 72 / 25.4;

const points = (mm: number) => Math.round(mm * POINTS_PER_MM);

function optionsFor({ page, paperMm: { width, height, margin = 0 } }: Printable) {
  const edge = points(margin);
  return {
    html: page.markup,
    width: points(width),
    height: points(height),
    margins: { top: edge, right: edge, bottom: edge, left: edge },
  };
}

export async function printPage(printable: Printable) {
  // iOS also rejects when the user just closes its dialog, which itself shows a printer's faults.
  await Print.printAsync(optionsFor(printable)).catch(() => undefined);
}

export async function sharePdf(printable: Printable) {
  const { uri } = await Print.printToFileAsync(optionsFor(printable));
  await shareFile(`${printable.name}.pdf`, await new File(uri).bytes(), 'application/pdf');
}
