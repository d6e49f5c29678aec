import { QueueBanner } from '@/components/queue/QueueBanner';
import { Hideable } from '@/components/ui/Hideable';
import type { Product } from '@contracts/stockCopy';

import { AddedLines } from './AddedLines';
import { useCheckout } from './checkout';
import { ProductFinder } from './ProductFinder';
import { Shortcuts } from './Shortcuts';
import { SoldCard } from './SoldCard';
import { TopResults } from './TopResults';
import { useCounterView } from './useCounterView';

interface Props {
  /** Undefined while the stock is loading. */
  products: readonly Product[] | undefined;
  restoredLineCount: number;
  isDiscounting: boolean;
  onAdd: (productId: string, packId?: string) => void;
  onDiscount: (lineKey: string) => void;
}

/** Everything above the counter's list rows. The cart and the shortcuts alternate often, so both stay mounted. */
export function CounterHeader({ products, restoredLineCount, isDiscounting, onAdd, onDiscount }: Props) {
  const view = useCounterView();
  const checkout = useCheckout();
  const isSheetOpen = isDiscounting || checkout.step === 'paying' || checkout.step === 'sending';
  return (
    <>
      <ProductFinder onAdd={onAdd} paused={isSheetOpen} />
      {(view === 'loading' || view === 'shortcuts') && <QueueBanner />}
      {view !== 'results' && checkout.step === 'sold' && (
        <SoldCard sale={checkout.sale} received={checkout.received} />
      )}
      {products && (
        <>
          {view === 'results' && <TopResults products={products} onAdd={onAdd} />}
          <AddedLines restoredLineCount={restoredLineCount} onDiscount={onDiscount} />
        </>
      )}
      {/* Mounted while the stock loads, so that the best sellers are fetched at the same time. */}
      <Hideable hidden={view !== 'shortcuts'} className="gap-3">
        <Shortcuts products={products ?? []} onAdd={onAdd} />
      </Hideable>
    </>
  );
}
