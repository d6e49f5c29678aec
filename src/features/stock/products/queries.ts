import { t } from '@lingui/core/macro';

import { useCommand } from '@/hooks/useCommand';
import { usePagedRead } from '@/hooks/useRead';
import { showToast, toastError } from '@/store/toast';
import { productMovements, updateProduct } from '@contracts/products';
import type { Product } from '@contracts/stockCopy';

/** Undefined until it is known. The phone lacks lots that are empty and expired, so it may have to ask. */
export function useHasMoved(product: Product): boolean | undefined {
  const hasLots = product.lots.length > 0;
  const { data } = usePagedRead(productMovements, { product_id: product.id }, { enabled: !hasLots });
  return hasLots || (data && data.length > 0);
}

/** Outcomes are toasts, because Undo outlives the screen. */
export function useArchiving({ id }: Product, onArchived?: () => void) {
  const { mutate, isPending } = useCommand(updateProduct, {
    onSuccess: ({ archived }) => {
      if (!archived) return showToast(t`Product restored`);
      showToast(t`Product archived`, restore);
      onArchived?.();
    },
    onError: toastError,
  });
  function restore() {
    mutate({ id, archived: false });
  }
  return { archive: () => mutate({ id, archived: true }), restore, isPending };
}
