import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ProductPickerSheet } from '@/components/products/ProductPickerSheet';
import { readScan, type Scan } from '@/components/scanner/readScan';
import { useProductScanner } from '@/components/scanner/useProductScanner';
import { Sheet } from '@/components/ui/Sheet';
import { haptics } from '@/lib/haptics';
import { showToast } from '@/store/toast';
import { barcodeKey } from '@rules/barcode';

import { checkLine } from '../draft/checkLine';
import { withScan } from '../draft/edits';
import { buildLineProduct, type CountedIn, type Line, lineOfProduct, type LineProduct } from '../draft/line';
import type { DraftStore } from '../draft/store';
import { NewProductForm } from '../linking/NewProductForm';

/** The codes that a line answers to before any product of hers has them. */
const hasCode = ({ item, product }: Line, { code }: Scan) =>
  [item?.barcode, product?.create?.barcode].some((own) => own && barcodeKey(own) === barcodeKey(code));

/** Searching, scanning and creating: each ends on the product's line. Render `sheets`. */
export function useAdding(draft: DraftStore, reveal: (key: string) => void) {
  const [step, setStep] = useState<'pick' | { name: string; scan?: Scan }>();
  const close = () => setStep(undefined);
  // Whatever wasn't ordered can come only as free goods.
  const isOrder = draft.getState().order_id !== undefined;
  const findLine = (test: (line: Line) => boolean) => draft.getState().lines.find(test);

  const goTo = ({ key }: Line, scan?: Scan) => {
    close();
    haptics.tap();
    if (scan) draft.revise(key, (line) => withScan(line, scan));
    reveal(key);
  };

  const add = (product: LineProduct, pack?: CountedIn | null, scan?: Scan) => {
    const { opening } = draft.getState().head;
    const line = lineOfProduct(product, pack, isOrder);
    const tidied = (other: Line) =>
      !other.folded && checkLine(other, opening).isReady ? { ...other, folded: true } : other;
    draft.setLines((lines) => [...lines.map(tidied), line]);
    goTo(line, scan);
  };

  const create = (start: { name: string; scan?: Scan }) => {
    const { scan } = start;
    const known = scan && findLine((line) => hasCode(line, scan));
    if (known) goTo(known, scan);
    else setStep(start);
  };

  const products = useProductScanner(
    ({ product, pack, scan }) => {
      const { id, name } = product;
      const known = findLine((line) => line.product?.id === id);
      if (known) goTo(known, scan);
      else if (isOrder) showToast(t`${name} isn't linked to any line of this order.`);
      else add(buildLineProduct(product), pack, scan);
    },
    isOrder ? undefined : (scan) => create({ name: '', scan }),
  );

  const takeOwn = (scan: Scan) => {
    const known = findLine((line) => hasCode(line, scan));
    if (known) goTo(known, scan);
    return known !== undefined;
  };
  const scanner = {
    onScan: (scan: Scan) => takeOwn(scan) || products.onScan(scan),
    takeTyped: (text: string) => takeOwn(readScan(text)) || products.takeTyped(text),
  };

  const sheets = (
    <>
      {step === 'pick' && (
        <ProductPickerSheet
          onPick={(product, scanned) => {
            const known = scanned && findLine((line) => line.product?.id === product.id);
            if (known) goTo(known, scanned.scan);
            else add(buildLineProduct(product), scanned?.pack, scanned?.scan);
          }}
          onCreate={create}
          onClose={close}
        />
      )}
      {typeof step === 'object' && (
        <Sheet title={t`New product`} subtitle={step.scan?.code} onClose={close}>
          <NewProductForm
            name={step.name}
            barcode={step.scan?.code}
            onDone={(product) => add(product, product.packs[0], step.scan)}
          />
        </Sheet>
      )}
      {products.unknownCodeSheet}
    </>
  );
  return { scanner, sheets, pick: () => setStep('pick') };
}
