import type { Printable } from './printing';

const FRAME_ID = 'printed-page';

export async function printPage({ name, page }: Printable) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: name,
    srcdoc: page.markup,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** A browser makes PDFs through its print dialog. */
export const sharePdf = printPage;
