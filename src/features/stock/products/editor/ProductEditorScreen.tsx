import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useReducer, useState } from 'react';

import { changesTo } from '@/components/forms/useRecordForm';
import { goBack } from '@/components/navigation/goBack';
import { useCommand } from '@/hooks/useCommand';
import { UNTIL_IN_COPY, useProduct } from '@/hooks/useProducts';
import { createProduct, updateProduct } from '@contracts/products';
import type { Product } from '@contracts/stockCopy';

import { asTyped, blankProduct } from './productForm';
import { ProductFormScreen } from './ProductFormScreen';
import { ArchiveButton, DeleteButton } from './RemoveProduct';
import { MissingProductScreen } from '../MissingProductScreen';
import { useHasMoved } from '../queries';

interface Restartable {
  onDiscarded: () => void;
}

function NewProduct({ barcode, onDiscarded }: Restartable & { barcode?: string }) {
  const [initial] = useState(() => blankProduct(barcode));
  const create = useCommand(createProduct, UNTIL_IN_COPY);
  return (
    <ProductFormScreen
      title={t`New product`}
      initial={initial}
      draftName={`new product ${barcode ?? ''}`}
      command={create}
      save={create.mutateAsync}
      // The screen that scanned the code is waiting to go on with its product.
      onSaved={(id) => (barcode && router.canGoBack() ? router.back() : router.replace(`/products/${id}`))}
      onDiscarded={onDiscarded}
    />
  );
}

function EditProduct({ product, onDiscarded }: Restartable & { product: Product }) {
  const [asOpened] = useState(product);
  const hasMoved = useHasMoved(product);
  const update = useCommand(updateProduct, UNTIL_IN_COPY);
  return (
    <ProductFormScreen
      title={t`Edit product`}
      initial={asTyped(asOpened)}
      draftName={`product ${product.id}`}
      unitFixed={hasMoved}
      command={update}
      save={(values) => update.mutateAsync({ ...changesTo(asOpened, values), id: product.id })}
      onSaved={goBack}
      onDiscarded={onDiscarded}
    >
      {hasMoved === false && <DeleteButton product={product} />}
      {hasMoved && !product.archived && <ArchiveButton product={product} />}
    </ProductFormScreen>
  );
}

function KnownProduct({ id, onDiscarded }: Restartable & { id: string }) {
  const read = useProduct(id);
  if (!read.data) return <MissingProductScreen read={read} />;
  return <EditProduct product={read.data} onDiscarded={onDiscarded} />;
}

export function ProductEditorScreen() {
  const { id, barcode } = useLocalSearchParams<{ id?: string; barcode?: string }>();
  const [attempt, startOver] = useReducer((count: number) => count + 1, 0);
  return id ? (
    <KnownProduct key={attempt} id={id} onDiscarded={startOver} />
  ) : (
    <NewProduct key={attempt} barcode={barcode} onDiscarded={startOver} />
  );
}
