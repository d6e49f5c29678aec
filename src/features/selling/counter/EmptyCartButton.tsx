import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Hideable } from '@/components/ui/Hideable';
import { showToast } from '@/store/toast';

import { removeLines, useCart } from './cart';
import { useCounterView } from './useCounterView';

export function EmptyCartButton() {
  const view = useCounterView();
  const hasSeveralLines = useCart(({ lines }) => lines.length > 1);
  const emptyCart = () => {
    const undo = removeLines(() => true);
    showToast(t`Cart emptied`, undo);
  };
  return (
    <Hideable hidden={view !== 'cart' || !hasSeveralLines}>
      <Button look="link" label={t`Empty the cart`} onPress={emptyCart} />
    </Hideable>
  );
}
