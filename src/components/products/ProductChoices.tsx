import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { useProducts } from '@/hooks/useProducts';
import { useToday } from '@/hooks/useToday';
import { dotted, formatNumber } from '@/lib/format';
import { searchProducts } from '@/lib/productSearch';
import type { Product } from '@contracts/stockCopy';
import { availableStock } from '@rules/lots';

import { describePrice, describeProduct } from './productWords';
import { StockFigure } from './StockFigure';
import { Empty } from '../ui/Empty';
import { NotLoaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';
import { Text } from '../ui/Text';

const MOST_SHOWN = 12;

interface Props {
  query: string;
  onPick: (product: Product) => void;
  /** Which products can be chosen. By default, all but the archived. */
  only?: (product: Product) => boolean;
}

/** The best matches of a search, for a sheet. */
export function ProductChoices({ query, onPick, only = ({ archived }) => !archived }: Props) {
  const today = useToday();
  const products = useProducts();
  if (!products.data) return <NotLoaded read={products} />;

  const matches = searchProducts(products.data, query).filter(only);
  const hidden = formatNumber(matches.length - MOST_SHOWN);
  return (
    <View className="min-h-56 gap-3">
      {!matches.length && <Empty icon="search-outline" title={t`No product matches`} />}
      <Rows>
        {matches.slice(0, MOST_SHOWN).map((product) => (
          <Row
            key={product.id}
            title={product.name}
            detail={dotted(describeProduct(product), describePrice(product))}
            trailing={<StockFigure qty={availableStock(product.lots, today)} unit={product.unit} />}
            onPress={() => onPick(product)}
          />
        ))}
      </Rows>
      {matches.length > MOST_SHOWN && (
        <Text variant="detail" className="text-center">{t`${hidden} more. Type to narrow the list.`}</Text>
      )}
    </View>
  );
}
