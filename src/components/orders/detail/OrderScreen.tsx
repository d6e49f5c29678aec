import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type ReadState, useRead } from '@/hooks/useRead';
import { type FullOrder, type OrderedLine, purchaseOrderDetail } from '@contracts/orders';

import { OrderHistory } from './OrderHistory';
import { ShareOrder } from './ShareOrder';
import { Screen } from '../../navigation/Screen';
import { CardPart } from '../../ui/CardPart';
import { Notice } from '../../ui/Notice';
import { RowList } from '../../ui/RowList';
import { Text } from '../../ui/Text';
import { isShort } from '../orderLines';
import { OrderStatusPill } from '../OrderStatusPill';
import { countShort } from '../orderWords';

/** Past this many lines the totals come first, and the short lines can be shown alone. */
const FEW_LINES = 8;
/** A narrower header has no room for the pill, and leaves the state to the card under it. */
const WIDTH_FOR_PILL = 375;

/** The order that the route names, kept fresh while the other side may be changing it. */
export function useRoutedOrder() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRead(purchaseOrderDetail, { id }, { live: true });
}

/** What the buyer's view of an order and the supplier's each put in the frame. */
export interface OrderView {
  subtitle: string;
  above: ReactNode;
  linesTitle: string;
  renderLine: (line: OrderedLine) => ReactNode;
  totals: ReactNode;
  below?: ReactNode;
  actions: ReactNode;
}

interface Props {
  read: ReadState<FullOrder>;
  view: OrderView | undefined;
}

function OrderBody({ read, view }: Props) {
  const [onlyShort, setOnlyShort] = useState(false);
  const order = read.data;
  const isLong = (order?.lines.length ?? 0) > FEW_LINES;
  const short = order?.lines.filter(isShort) ?? [];
  const rows = onlyShort && short.length > 0 ? short : order?.lines;

  const drawLine = (line: OrderedLine) => {
    const last = line === rows?.at(-1);
    return (
      <CardPart first={line === rows?.[0]} last={last}>
        {line === rows?.[0] && (
          <View className="gap-3 pb-3">
            <Text variant="heading" role="heading" aria-level={2}>
              {view?.linesTitle}
            </Text>
            {isLong && view?.totals}
            {isLong && short.length > 0 && (
              <Notice
                message={countShort(short.length)}
                action={{
                  label: onlyShort ? t`Show all` : t`Show only these`,
                  onPress: () => setOnlyShort(!onlyShort),
                }}
              />
            )}
          </View>
        )}
        {view?.renderLine(line)}
        {last && !isLong && <View className="pt-3">{view?.totals}</View>}
      </CardPart>
    );
  };

  return (
    <RowList
      read={read}
      rows={rows}
      keyOf={({ catalog_item_id }) => catalog_item_id}
      renderRow={drawLine}
      header={view?.above}
      footer={
        <>
          {view?.below}
          {order && <OrderHistory trail={order.trail} />}
        </>
      }
      empty={<View />}
    />
  );
}

export function OrderScreen({ read, view }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const order = read.data;
  return (
    <Screen
      title={order?.number ?? t`Purchase order`}
      subtitle={view?.subtitle}
      actions={
        order && (
          <>
            {width / fontScale >= WIDTH_FOR_PILL && <OrderStatusPill status={order.status} />}
            <ShareOrder order={order} />
          </>
        )
      }
      offlineMessage={t`You're offline. Orders need a connection.`}
      footer={view?.actions}
      scroll={false}
    >
      <OrderBody read={read} view={view} />
    </Screen>
  );
}
