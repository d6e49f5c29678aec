import { t } from '@lingui/core/macro';

import { ImportFlow } from '@/components/importing/ImportFlow';

import { PriceListPreview } from './PriceListPreview';
import { PRICE_LIST_FIELDS } from './reading/fields';
import { shareCatalog, shareTemplate } from './sharePriceList';
import { fieldLabels } from './words';

export function PriceListScreen() {
  return (
    <ImportFlow
      title={t`Price list`}
      intro={{
        title: t`Bring in the list you already have`,
        message: t`Choose an .xlsx or .csv file with your own columns. You see every change before anything is saved.`,
      }}
      fields={PRICE_LIST_FIELDS}
      labels={fieldLabels()}
      downloads={[
        {
          icon: 'download-outline',
          title: t`Get a blank template`,
          detail: t`Only the name and the price are required.`,
          share: shareTemplate,
        },
        {
          icon: 'share-outline',
          title: t`Export your catalog`,
          detail: t`Change it in Excel, then import it again.`,
          share: shareCatalog,
        },
      ]}
    >
      {(file) => <PriceListPreview file={file} />}
    </ImportFlow>
  );
}
