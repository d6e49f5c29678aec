const IV_BYTES = 12;

const utf8 = (text: string) => new TextEncoder().encode(text);
const toBase64 = (bytes: Uint8Array) => btoa(String.fromCharCode(...bytes));
const fromBase64 = (text: string) => Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));

export const textToBase64 = (text: string) => toBase64(utf8(text));

/** AES-GCM under the deployment's key. What is sealed for one pharmacy doesn't open for another. */
export async function cipherFor(base64Key: string, pharmacyId: string) {
  const key = await crypto.subtle.importKey('raw', fromBase64(base64Key), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  const method = { name: 'AES-GCM', additionalData: utf8(pharmacyId) };
  return {
    async seal(text: string) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      const secret = await crypto.subtle.encrypt({ ...method, iv }, key, utf8(text));
      return toBase64(Uint8Array.of(...iv, ...new Uint8Array(secret)));
    },
    async open(sealed: string) {
      const bytes = fromBase64(sealed);
      const iv = bytes.slice(0, IV_BYTES);
      return new TextDecoder().decode(
        await crypto.subtle.decrypt({ ...method, iv }, key, bytes.slice(IV_BYTES)),
      );
    },
  };
}

export type Cipher = Awaited<ReturnType<typeof cipherFor>>;
