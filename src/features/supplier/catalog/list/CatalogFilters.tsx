import { t } from '@lingui/core/macro';

import { Chips } from '@/components/ui/Chips';
import type { Choice } from '@/components/ui/choice';
import type { countOwnCatalog, OwnCatalogFilter } from '@contracts/catalog';
import type { OutputOf } from '@contracts/contract';

interface Props {
  counts: OutputOf<typeof countOwnCatalog> | undefined;
  value: OwnCatalogFilter;
  onChange: (filter: OwnCatalogFilter) => void;
}

export function CatalogFilters({ counts, value, onChange }: Props) {
  const choices: Choice<OwnCatalogFilter>[] = [
    { value: 'listed', label: t`All` },
    { value: 'in_stock', label: t`In stock` },
    { value: 'out_of_stock', label: t`Out of stock`, count: counts?.out_of_stock },
    { value: 'unknown_pack', label: t`No pack size`, count: counts?.unknown_pack },
    { value: 'archived', label: t`Archived`, count: counts?.archived },
  ];
  const shown = choices.filter((each) => each.value !== 'unknown_pack' || each.count || each.value === value);
  return <Chips choices={shown} value={value} onChange={onChange} />;
}
