import { plural, t } from '@lingui/core/macro';

import { useCart } from './cart';

export function CartSubtitle() {
  const count = useCart(({ lines }) => lines.length);
  return count
    ? plural(count, { one: '# line in the cart', other: '# lines in the cart' })
    : t`Scan or search`;
}
