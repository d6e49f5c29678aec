import type { ComponentProps } from 'react';

import { Toggle } from '@/components/ui/Toggle';

const MAX_NAMES = 3;

interface Props extends Omit<ComponentProps<typeof Toggle>, 'detail'> {
  items: { name: string }[];
}

/** An option that changes the stock flag of `items`. It names the first few. */
export function StockToggle({ items, ...toggleProps }: Props) {
  const names = items.slice(0, MAX_NAMES).map(({ name }) => name);
  return <Toggle {...toggleProps} detail={names.join(', ') + (items.length > MAX_NAMES ? '…' : '')} />;
}
