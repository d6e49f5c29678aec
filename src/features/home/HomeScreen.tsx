import { t } from '@lingui/core/macro';

import { Screen } from '@/components/navigation/Screen';
import { Empty } from '@/components/ui/Empty';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { useExpiryWindow } from '@/hooks/useExpiryWindow';
import { useProducts } from '@/hooks/useProducts';
import { formatQty } from '@/lib/format';
import { useSession } from '@/store/session';
import { availableStock } from '@rules/lots';

export function HomeScreen() {
  const name = useSession(({ pharmacy }) => pharmacy?.name);
  const products = useProducts();
  const { today } = useExpiryWindow();
  return (
    <Screen kind="home" title={t`Hello!`} subtitle={name} scroll={false}>
      <RowList
        read={products}
        rows={products.data}
        keyOf={({ id }) => id}
        renderRow={(product) => (
          <Row
            surface="card"
            title={product.name}
            detail={product.maker}
            trailing={<Pill label={formatQty(availableStock(product.lots, today), product.unit)} />}
          />
        )}
        empty={<Empty icon="cube-outline" title={t`Add your first product or receive goods.`} />}
      />
    </Screen>
  );
}
