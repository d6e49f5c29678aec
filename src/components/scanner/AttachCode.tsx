import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { dotted, formatQty } from '@/lib/format';
import { attachBarcode } from '@contracts/products';
import type { Product } from '@contracts/stockCopy';

import { ProductChoices } from '../products/ProductChoices';
import { describeProduct } from '../products/productWords';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';

function UnitChoices({ product, code }: { product: Product; code: string }) {
  const attach = useCommand(attachBarcode);
  const units = [{ id: null, name: product.unit, size: 1, barcode: product.barcode }, ...product.packs];
  return (
    <>
      <Text variant="label">{t`Which unit carries this code?`}</Text>
      {units.map(({ id, name, size, barcode }) => (
        <Row
          key={id ?? product.id}
          surface="inset"
          title={name}
          detail={dotted(id && formatQty(size, product.unit), barcode)}
          trailing={
            <Button
              small
              look={barcode ? 'white' : 'primary'}
              label={barcode ? t`Replace code` : t`Attach`}
              spokenLabel={barcode ? t`Replace code: ${name}` : t`Attach: ${name}`}
              disabled={attach.isPending}
              onPress={() => attach.mutate({ product_id: product.id, pack_id: id, barcode: code })}
            />
          }
        />
      ))}
      <ErrorNotice error={attach.error} />
    </>
  );
}

/** Gives a code to a product's unit or to one of its packs. */
export function AttachCode({ code }: { code: string }) {
  const [query, setQuery] = useState('');
  const [product, setProduct] = useState<Product>();
  if (!product) {
    return (
      <>
        <SearchBox inset value={query} onChangeText={setQuery} placeholder={t`Name or ingredient`} />
        <ProductChoices query={query} onPick={setProduct} />
      </>
    );
  }
  return (
    <>
      <Row
        title={product.name}
        detail={describeProduct(product)}
        trailing={<Button look="link" label={t`Another product`} onPress={() => setProduct(undefined)} />}
      />
      <UnitChoices product={product} code={code} />
    </>
  );
}
