import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import { ImportFlow } from '@/components/importing/ImportFlow';
import { ShareRow } from '@/components/importing/ShareRow';
import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/Rows';
import { useProducts } from '@/hooks/useProducts';
import { today } from '@/lib/clock';
import { shareWorkbook } from '@/lib/shareWorkbook';

import { ProductPreview } from './ProductPreview';
import { productTable, templateTable } from './productTable';
import { PRODUCT_FIELDS } from './reading/fields';
import { fieldLabels } from './words';

function Files() {
  const products = useProducts().data ?? [];
  const name = t`Products`;
  return (
    <Card>
      <Rows>
        <ShareRow
          icon="grid-outline"
          title={t`Get a template`}
          detail={t`A row for each lot or pack. Type over its examples.`}
          share={() => shareWorkbook('mau-san-pham', [{ name, rows: templateTable(i18n.locale) }])}
        />
        {products.length > 0 && (
          <ShareRow
            icon="share-outline"
            title={t`Export products and lots`}
            detail={t`An Excel file with prices, packs and stock.`}
            share={() =>
              shareWorkbook(`san-pham_${today()}`, [{ name, rows: productTable(products, i18n.locale) }])
            }
          />
        )}
      </Rows>
    </Card>
  );
}

export function ProductImportScreen() {
  return (
    <ImportFlow
      title={t`Import and export`}
      intro={{
        title: t`Bring in the products you already have`,
        message: t`Choose a KiotViet export or your own .xlsx or .csv file. Packs, lots and stock come along, and you see it all before anything is saved.`,
      }}
      fields={PRODUCT_FIELDS}
      labels={fieldLabels()}
      extras={<Files />}
    >
      {(file) => <ProductPreview file={file} />}
    </ImportFlow>
  );
}
