import { getDocumentAsync } from 'expo-document-picker';

import { readPickedFile } from '@/lib/files';
import { checkFileSize } from '@/lib/sheets/sheet';

/** Null when the user picks nothing. */
export async function pickSheets() {
  // Any type may be picked: chat apps and Android's providers label spreadsheets in many ways.
  const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!file) return null;
  checkFileSize(file.size ?? 0);

  const { readSheets } = await import('@/lib/sheets/fileFormats');
  return { name: file.name, sheets: await readSheets(await readPickedFile(file)) };
}
