import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { certainUnitsPerPack } from '@/components/linking/conversion';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useProducts } from '@/hooks/useProducts';
import { describeItem } from '@/lib/describePack';
import { dotted } from '@/lib/format';
import { findByBarcode } from '@/lib/productSearch';
import type { DeliveredItem } from '@contracts/goods';

import { ChooseProduct } from './ChooseProduct';
import { ConversionForm } from './ConversionForm';
import { NewProductForm } from './NewProductForm';
import { buildLineProduct, type Line, type LineProduct } from '../draft/line';

interface Props {
  line: Line;
  item: DeliveredItem;
  onLink: (product: LineProduct, size: number) => void;
  onClose: () => void;
}

type Step = 'choose' | 'create' | { product: LineProduct; size: number | undefined };

/** Asks which of her products an ordered item is, and how many of her units it holds. */
export function LinkSheet({ line: { product, pack }, item, onLink, onClose }: Props) {
  const products = useProducts().data ?? [];
  const [step, setStep] = useState<Step>(product ? { product, size: pack?.size } : 'choose');
  const isCodeTaken = item.barcode !== null && findByBarcode(products, item.barcode) !== undefined;

  return (
    <Sheet
      title={step === 'create' ? t`New product` : t`Which product is this?`}
      subtitle={dotted(item.name, describeItem(item))}
      onClose={onClose}
    >
      {step === 'choose' && (
        <ChooseProduct
          item={item}
          products={products}
          onPick={(picked) =>
            setStep({ product: buildLineProduct(picked), size: certainUnitsPerPack(item, picked) })
          }
          onCreate={() => setStep('create')}
        />
      )}
      {step === 'create' && (
        <NewProductForm
          name={item.name}
          item={isCodeTaken ? { ...item, barcode: null } : item}
          onDone={(made) => onLink(made, made.packs[0]?.size ?? 1)}
        />
      )}
      {typeof step === 'object' && (
        <ConversionForm {...step} item={item} onDone={(size) => onLink(step.product, size)} />
      )}
      {step !== 'choose' && (
        <Button look="link" label={t`Choose another product`} onPress={() => setStep('choose')} />
      )}
    </Sheet>
  );
}
