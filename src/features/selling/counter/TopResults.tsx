import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { formatNumber } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';

import { ProductRows } from './ProductRows';
import { expandResults, searchCurrentProducts, TOP_RESULT_COUNT, useSearch } from './search';

interface Props {
  products: readonly Product[];
  onAdd: (productId: string) => void;
}

export function TopResults({ products, onAdd }: Props) {
  const { query, isExpanded } = useSearch();
  const results = searchCurrentProducts(products, query);
  if (!results.length) {
    return (
      <Empty
        icon="search-outline"
        title={t`No product matches`}
        message={t`Try the active ingredient, or fewer letters.`}
      />
    );
  }
  const hasFurtherResults = results.length > TOP_RESULT_COUNT;
  const count = formatNumber(results.length);
  return (
    <>
      <ProductRows
        products={results.slice(0, TOP_RESULT_COUNT)}
        isContinued={hasFurtherResults && isExpanded}
        onAdd={onAdd}
      />
      {hasFurtherResults && !isExpanded && (
        <Button small look="white" label={t`See all ${count} results`} onPress={expandResults} />
      )}
    </>
  );
}
