import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { printPage, sharePdf } from '@/lib/printing';
import { showToast } from '@/store/toast';
import type { FullOrder } from '@contracts/orders';

import { printedOrder } from './printedOrder';
import { shareText } from '../../sharing';
import { RoundButton } from '../../ui/RoundButton';
import { Row } from '../../ui/Row';
import { Rows } from '../../ui/Rows';
import { Sheet } from '../../ui/Sheet';
import { Tile } from '../../ui/Tile';
import { orderAsText } from '../orderAsText';

export function ShareOrder({ order }: { order: FullOrder }) {
  const [choosing, setChoosing] = useState(false);
  const choose = (output: () => Promise<void>) => () => {
    setChoosing(false);
    output().catch(() => showToast(t`Couldn't prepare the order. Try again.`));
  };
  return (
    <>
      <RoundButton icon="share-outline" label={t`Print or share`} onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title={t`Print or share`} subtitle={order.number} onClose={() => setChoosing(false)}>
          <Rows>
            <Row
              leading={<Tile icon="document-text-outline" />}
              title={t`Share as PDF`}
              detail={t`A file to send or keep`}
              onPress={choose(() => sharePdf(printedOrder(order)))}
            />
            <Row
              leading={<Tile icon="print-outline" tone="info" />}
              title={t`Print`}
              detail={t`A4, with room for both signatures`}
              onPress={choose(() => printPage(printedOrder(order)))}
            />
            <Row
              leading={<Tile icon="chatbubble-outline" tone="transit" />}
              title={t`Share as text`}
              detail={t`To paste into a chat`}
              onPress={choose(() => shareText(orderAsText(order)))}
            />
          </Rows>
        </Sheet>
      )}
    </>
  );
}
