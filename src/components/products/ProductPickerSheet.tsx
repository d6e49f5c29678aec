import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { showToast } from '@/store/toast';
import type { Pack, Product } from '@contracts/stockCopy';

import { ProductChoices } from './ProductChoices';
import type { Scan } from '../scanner/readScan';
import { ScanSearchBox } from '../scanner/ScanSearchBox';
import { useProductScanner } from '../scanner/useProductScanner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface PickerProps {
  /** A scanned product comes with its scan, and with the pack when the code is a pack's. */
  onPick: (product: Product, scanned?: { pack: Pack | null; scan: Scan }) => void;
  /** Which products are listed. By default, all but the archived. */
  only?: (product: Product) => boolean;
  /** Offers a new product, starting from what was typed or scanned. */
  onCreate?: (start: { name: string; scan?: Scan }) => void;
}

function Picker({ onPick, only, onCreate }: PickerProps) {
  const [query, setQuery] = useState('');
  const scanner = useProductScanner(
    ({ product, ...scanned }) => {
      const { name, archived } = product;
      if (archived && !only?.(product)) showToast(t`${name} is archived.`);
      else onPick(product, scanned);
    },
    onCreate && ((scan) => onCreate({ name: '', scan })),
  );
  return (
    <>
      <ScanSearchBox
        inset
        scanner={scanner}
        value={query}
        onChangeText={setQuery}
        placeholder={t`Name or barcode`}
      />
      {onCreate && (
        <Button
          small
          look="tinted"
          icon="add"
          label={t`New product`}
          onPress={() => onCreate({ name: query.trim() })}
        />
      )}
      <ProductChoices query={query} only={only} onPick={onPick} />
      {scanner.unknownCodeSheet}
    </>
  );
}

/** Search or scan for one of the pharmacy's products. Works offline. The caller closes it after a pick. */
export function ProductPickerSheet({
  title = t`Choose a product`,
  subtitle,
  onClose,
  ...picker
}: PickerProps & { title?: string; subtitle?: string; onClose: () => void }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Picker {...picker} />
    </Sheet>
  );
}
