import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { formatNumber } from '@/lib/format';
import type { Product } from '@contracts/stockCopy';

import { countingUnits, type Tally } from './tally';
import { LEFT_BLANK } from '../checkWords';

interface Props {
  product: Product;
  tally: Tally;
  /** The pack size that the pad types into. */
  active: number;
  onActivate: (size: number) => void;
}

/** A box for each pack and one for loose units. */
export function TallyFields({ product, tally, active, onActivate }: Props) {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-1.5">
      {countingUnits(product).map(({ name, size }) => {
        const typed = tally[size];
        const isActive = size === active;
        return (
          <Touch
            key={size}
            role="radio"
            aria-checked={isActive}
            onPress={() => onActivate(size)}
            className={`grow basis-[30%] rounded-inset border px-2.5 py-1.5 ${isActive ? 'border-accent bg-accent-tint' : 'border-transparent bg-inset'}`}
          >
            <Text variant="detail" tone={isActive ? 'accent' : 'muted'}>
              {size > 1 ? `${name} ×${formatNumber(size)}` : name}
            </Text>
            <Text variant="title" tone={typed === undefined ? 'muted' : 'ink'} figures>
              {typed ?? LEFT_BLANK}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
