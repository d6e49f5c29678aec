import { t } from '@lingui/core/macro';
import type { InfiniteData } from '@tanstack/react-query';

import { useCommand } from '@/hooks/useCommand';
import { formatMoney } from '@/lib/format';
import { queryClient } from '@/lib/queryClient';
import { showToast, toastError } from '@/store/toast';
import { listOwnCatalog, type OwnItem, updateCatalogItem } from '@contracts/catalog';
import type { OutputOf } from '@contracts/contract';

/** A list that has been scrolled far refreshes page by page, so it takes the changed row at once. */
export function showInLists(item: OwnItem) {
  queryClient.setQueriesData<InfiniteData<OutputOf<typeof listOwnCatalog>>>(
    { queryKey: [listOwnCatalog.name] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          rows: page.rows.map((row) => (row.id === item.id ? item : row)),
        })),
      },
  );
}

const OUTCOMES = {
  price: ({ name, price: dong }: OwnItem) => {
    const price = formatMoney(dong);
    return t`${name} now costs ${price}`;
  },
  in_stock: ({ name, in_stock }: OwnItem) => (in_stock ? t`${name} is in stock` : t`${name} is out of stock`),
  archived: ({ archived }: OwnItem) => (archived ? t`Item archived` : t`Item restored`),
};

/** Changes one field of an item at once, and offers Undo in a toast, which outlives the row and the screen. */
export function useQuickChange<Field extends keyof typeof OUTCOMES>(
  item: OwnItem,
  field: Field,
  { onDone, onError }: { onDone?: () => void; onError?: (error: unknown) => void },
) {
  const { mutateAsync, isPending, error, variables } = useCommand(updateCatalogItem, {
    onSuccess: showInLists,
  });
  const set = (value: OwnItem[Field]) => mutateAsync({ id: item.id, [field]: value });
  const announce = (changed: OwnItem) => {
    showToast(OUTCOMES[field](changed), () => void set(item[field]).catch(toastError));
    onDone?.();
  };
  return {
    changeTo: (value: OwnItem[Field]) => void set(value).then(announce, (failure) => onError?.(failure)),
    isPending,
    error,
    /** What is on its way to the server. */
    asked: isPending ? variables : undefined,
  };
}
