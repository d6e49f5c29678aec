import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const readPickedFile = ({ uri }: DocumentPickerAsset): Promise<Uint8Array> => new File(uri).bytes();

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function shareFile(name: string, content: Uint8Array | string, mimeType: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
