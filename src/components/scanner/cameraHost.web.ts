import { t } from '@lingui/core/macro';

import { showToast } from '@/store/toast';

let prepared = false;

/** Hands the decoder our own copy of its WebAssembly, which it would otherwise fetch from a CDN. */
export async function prepareDecoder() {
  if (prepared) return;
  const [{ prepareZXingModule }, wasmBinary] = await Promise.all([
    import('barcode-detector'),
    fetch('/zxing_reader.wasm').then((reply) => reply.arrayBuffer()),
  ]);
  prepareZXingModule({ overrides: { wasmBinary } });
  prepared = true;
}

/** A page can't open the browser's settings, only say where they are. */
export const openCameraSettings = () =>
  showToast(t`Allow the camera in this site's settings, beside the address bar, then reload.`);
