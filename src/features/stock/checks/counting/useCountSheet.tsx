import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';

import { formatNumber } from '@/lib/format';
import { useShelf } from '@/store/shelf';
import { showToast } from '@/store/toast';
import { LIMITS } from '@contracts/limits';

import { CountSheet } from './CountSheet';
import type { ShelvedLot } from '../../lots/shelvedLots';
import { hasRoomFor } from '../draft';

/** Opens the pad on a lot, and walks it down `rows`. Render `countSheet`. */
export function useCountSheet(rows: readonly ShelvedLot[] | undefined, refreshStock: () => unknown) {
  const [opened, setOpened] = useState<ShelvedLot>();
  const product = useShelf(({ products }) => opened && products.get(opened.product.id));
  const lot = product?.lots.find(({ id }) => id === opened?.lot.id);

  const countLot = useCallback(
    (shelved: ShelvedLot) => {
      const fits = hasRoomFor(shelved.lot.id);
      const most = formatNumber(LIMITS.stockCheckLines);
      setOpened(fits ? shelved : undefined);
      if (!fits) return showToast(t`A check holds at most ${most} lots. Post this one, then carry on.`);
      // Selling goes on at other phones, and the gap shown should be against the stock of this moment.
      refreshStock();
    },
    [refreshStock],
  );

  const next = lot && rows?.find((_, place) => rows[place - 1]?.lot.id === lot.id);
  const countSheet = product && lot && (
    <CountSheet
      shelved={{ product, lot }}
      onNext={next && (() => countLot(next))}
      onClose={() => setOpened(undefined)}
    />
  );
  return { countLot, countSheet };
}
