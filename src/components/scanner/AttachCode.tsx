import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { UNTIL_IN_COPY } from '@/hooks/useProducts';
import { attachBarcode } from '@contracts/products';
import type { Product } from '@contracts/stockCopy';

import { ProductChoices } from '../products/ProductChoices';
import { describeProduct, describeUnit, unitsOf } from '../products/productWords';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';

function UnitChoices({ product, code }: { product: Product; code: string }) {
  const attach = useCommand(attachBarcode, UNTIL_IN_COPY);
  return (
    <>
      <Text variant="label">{t`Which unit carries this code?`}</Text>
      {unitsOf(product).map((unit) => {
        const action = unit.barcode ? t`Replace code` : t`Attach`;
        return (
          <Row
            key={unit.id ?? product.id}
            surface="inset"
            title={unit.name}
            detail={describeUnit(unit, product)}
            trailing={
              <Button
                small
                look={unit.barcode ? 'white' : 'primary'}
                label={action}
                spokenLabel={`${action}: ${unit.name}`}
                disabled={attach.isPending}
                onPress={() => attach.mutate({ product_id: product.id, pack_id: unit.id, barcode: code })}
              />
            }
          />
        );
      })}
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
