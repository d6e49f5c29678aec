import { t } from '@lingui/core/macro';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useProducts } from '@/hooks/useProducts';
import { type BarcodeMatch, findByBarcode } from '@/lib/productSearch';
import { useIsOwner } from '@/store/session';

import { AttachCode } from './AttachCode';
import { Button } from '../ui/Button';
import { NotLoaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Tile } from '../ui/Tile';

interface Props {
  code: string;
  onClose: () => void;
  /** The code has a product after all: it was attached or created, here or on another phone. */
  onFound?: (match: BarcodeMatch) => void;
  /** Creates the product in place of the editor, and is then offered to staff too. */
  onCreate?: () => void;
}

export function UnknownCodeSheet({ code, onClose, onFound, onCreate }: Props) {
  const isOwner = useIsOwner();
  const inFront = useIsFocused();
  const products = useProducts();
  const [attaching, setAttaching] = useState(false);

  const match = inFront ? findByBarcode(products.data ?? [], code) : undefined;
  const isKnown = match !== undefined;
  const finish = useEffectEvent(() => {
    onClose();
    if (match) onFound?.(match);
  });
  useEffect(() => {
    if (isKnown) finish();
  }, [isKnown]);

  if (isKnown) return null;
  if (!products.data) {
    return (
      <Sheet title={t`Looking for this code`} subtitle={code} onClose={onClose}>
        <NotLoaded read={products} />
      </Sheet>
    );
  }
  if (attaching) {
    return (
      <Sheet title={t`Attach to a product`} subtitle={code} onClose={onClose}>
        <AttachCode code={code} />
      </Sheet>
    );
  }
  const openEditor = () => router.push({ pathname: '/product-editor', params: { barcode: code } });
  return (
    <Sheet title={t`Not found`} onClose={onClose}>
      <Row
        surface="inset"
        leading={<Tile icon="barcode-outline" tone="warning" />}
        title={code}
        detail={isOwner ? t`No product has this code yet.` : t`No product has this code. Search by name.`}
      />
      {(isOwner || onCreate) && (
        <Button label={t`Create product with this barcode`} onPress={onCreate ?? openEditor} />
      )}
      {isOwner && (
        <Button look="secondary" label={t`Attach to a product`} onPress={() => setAttaching(true)} />
      )}
    </Sheet>
  );
}
