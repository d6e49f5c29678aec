import { t } from '@lingui/core/macro';
import { useMemo } from 'react';

import { describeLot } from '@/components/products/describeLot';
import { StockFigure } from '@/components/products/StockFigure';
import { Empty } from '@/components/ui/Empty';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { Text } from '@/components/ui/Text';
import type { ReadState } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { dotted, formatMoney, formatQty, formatRecent } from '@/lib/format';
import { useShelf } from '@/store/shelf';
import type { FlagWithInput } from '@contracts/queue';
import { postSale, type SaleLine } from '@contracts/sales';
import { postStockCheck } from '@contracts/stockChecks';
import { availableStock } from '@rules/lots';

import { FlagStanding } from './FlagStanding';
import { ReceiptList } from '../receipts/ReceiptList';
import { receiptOf } from '../receipts/receiptOf';

interface Props {
  flag: FlagWithInput;
  read: ReadState<unknown>;
}

function TodaysTerms({ line }: { line: SaleLine }) {
  const today = useToday();
  const product = useShelf(({ products }) => products.get(line.product_id));
  if (!product) return null;
  const priceNow = line.pack_id
    ? product.packs.find(({ id }) => id === line.pack_id)?.price
    : product.sell_price;
  const price = formatMoney(priceNow ?? line.price);
  const available = formatQty(availableStock(product.lots, today), product.unit);
  return (
    <Text variant="detail" tone="info">
      {dotted(t`Available now: ${available}`, price !== formatMoney(line.price) && t`Price now: ${price}`)}
    </Text>
  );
}

function FlaggedCounts({ flag, read }: Props) {
  const today = useToday();
  const products = useShelf((shelf) => shelf.products);
  const counts = useMemo(() => {
    const lots = new Map(
      [...products.values()].flatMap((product) =>
        product.lots.map((lot) => [lot.id, { product, lot }] as const),
      ),
    );
    const lines = postStockCheck.input.safeParse(flag.input).data?.lines ?? [];
    return lines.map((line, place) => ({ ...line, ...lots.get(line.lot_id), place }));
  }, [flag.input, products]);

  return (
    <RowList
      read={read}
      rows={counts}
      keyOf={({ place }) => String(place)}
      header={<FlagStanding flag={flag} />}
      renderRow={({ product, lot, counted, counted_at }) => (
        <Row
          surface="card"
          title={product?.name ?? t`A lot no longer in stock`}
          detail={dotted(lot && describeLot(lot), formatRecent(counted_at, today))}
          trailing={<StockFigure qty={counted} unit={product?.unit ?? ''} />}
        />
      )}
      empty={<Empty icon="document-outline" tone="muted" title={t`Its content can't be shown`} />}
    />
  );
}

/** What was sent, named from the phone's copy of the products. */
export function FlaggedContent({ flag, read }: Props) {
  const products = useShelf((shelf) => shelf.products);
  const draft = flag.command === 'post_sale' && postSale.input.safeParse(flag.input).data;
  if (!draft) return <FlaggedCounts flag={flag} read={read} />;
  return (
    <ReceiptList
      read={read}
      sale={receiptOf(draft, products, flag.user_name)}
      notice={<FlagStanding flag={flag} />}
      lineNote={(line) => flag.status === 'open' && <TodaysTerms line={line} />}
    />
  );
}
