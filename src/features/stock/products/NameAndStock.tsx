import { View } from 'react-native';

import { StockFigure } from '@/components/products/StockFigure';
import { Text } from '@/components/ui/Text';
import type { Product } from '@contracts/stockCopy';

export function NameAndStock({ product, qty }: { product: Product; qty: number }) {
  return (
    <View className="flex-row items-start gap-3">
      <Text variant="row" className="flex-1 pt-0.5">
        {product.name}
      </Text>
      <View className="max-w-[40%]">
        <StockFigure qty={qty} unit={product.unit} />
      </View>
    </View>
  );
}
