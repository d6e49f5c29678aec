import { plural, t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Hideable } from '@/components/ui/Hideable';
import { showToast } from '@/store/toast';

import { removeLines, useCart } from './cart';
import { useCounterView } from './search';

export function CartSubtitle() {
  const count = useCart(({ lines }) => lines.length);
  return count
    ? plural(count, { one: '# line in the cart', other: '# lines in the cart' })
    : t`Scan or search`;
}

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
