import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import type { OwnCatalogFilter } from '@contracts/catalog';
import { isGtin } from '@rules/barcode';

import { openItemEditor, openPriceList } from '../links';

export function NoItems() {
  return (
    <Empty
      icon="albums-outline"
      title={t`Your catalog is empty`}
      message={t`Bring in your price list from Excel or CSV, and pharmacies can order from it at once.`}
    >
      <Button small icon="cloud-upload-outline" label={t`Import a price list`} onPress={openPriceList} />
      <Button small look="white" icon="add" label={t`Add an item`} onPress={openItemEditor} />
    </Empty>
  );
}

interface Props {
  query: string;
  filter: OwnCatalogFilter;
  onFilter: (filter: OwnCatalogFilter) => void;
}

export function NoMatches({ query, filter, onFilter }: Props) {
  if (filter !== 'listed') {
    return (
      <Empty icon="funnel-outline" title={t`Nothing under this filter`}>
        <Button small label={t`Show all`} onPress={() => onFilter('listed')} />
      </Empty>
    );
  }
  return isGtin(query) ? (
    <Empty icon="barcode-outline" title={t`No item has this barcode`}>
      <Button
        small
        label={t`Add an item with this barcode`}
        onPress={() => openItemEditor({ barcode: query })}
      />
    </Empty>
  ) : (
    <Empty
      icon="search-outline"
      title={t`No item matches`}
      message={t`Try fewer words, the active ingredient or the registration number.`}
    >
      <Button small look="white" icon="add" label={t`Add an item`} onPress={openItemEditor} />
    </Empty>
  );
}
