import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import { ImportFlow } from '@/components/importing/ImportFlow';
import { useProducts } from '@/hooks/useProducts';
import { useToday } from '@/hooks/useToday';
import { shareWorkbook } from '@/lib/shareWorkbook';

import { ProductPreview } from './ProductPreview';
import { productTable, templateTable } from './productTable';
import { PRODUCT_FIELDS } from './reading/fields';
import { fieldLabels } from './words';

export function ProductImportScreen() {
  const products = useProducts().data ?? [];
  const today = useToday();
  const sheetName = t`Products`;
  const templateDownload = {
    icon: 'download-outline',
    title: t`Get a template`,
    detail: t`Type over its examples.`,
    share: () => shareWorkbook('mau-san-pham', [{ name: sheetName, rows: templateTable(i18n.locale) }]),
  } as const;
  const exportDownload = {
    icon: 'share-outline',
    title: t`Export products and lots`,
    detail: t`With prices, packs and stock.`,
    share: () =>
      shareWorkbook(`san-pham_${today}`, [{ name: sheetName, rows: productTable(products, i18n.locale) }]),
  } as const;
  return (
    <ImportFlow
      title={t`Import and export`}
      intro={{
        title: t`Bring in the products you already have`,
        message: t`Choose a KiotViet export or your own .xlsx or .csv file. Packs, lots and stock come along.`,
      }}
      fields={PRODUCT_FIELDS}
      labels={fieldLabels()}
      downloads={products.length > 0 ? [templateDownload, exportDownload] : [templateDownload]}
    >
      {(file) => <ProductPreview file={file} />}
    </ImportFlow>
  );
}
