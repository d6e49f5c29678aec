import { t } from '@lingui/core/macro';

import { dotted, formatMoney } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';
import { fold } from '@rules/text';

const squeezed = (words: string) => fold(words).replaceAll(' ', '');

/** What tells a product from others of its name: the strength, unless the name has it, and the maker. */
export const describeProduct = ({ name, strength, maker }: Pick<Product, 'name' | 'strength' | 'maker'>) =>
  dotted(!squeezed(name).includes(squeezed(strength)) && strength, maker);

/** "1.500 ₫/viên" */
export const describePrice = ({ sell_price, unit }: Pick<Product, 'sell_price' | 'unit'>) =>
  sell_price === null ? t`No price` : `${formatMoney(sell_price)}/${unit}`;
