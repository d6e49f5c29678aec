import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPickedFile = async ({ file }: DocumentPickerAsset) =>
  new Uint8Array(await new Response(file).arrayBuffer());

export async function shareFile(name: string, content: Uint8Array | string, mimeType: string) {
  const href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
