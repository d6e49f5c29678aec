import { useState } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { useOnline } from '@/hooks/useOnline';
import { queryClient } from '@/lib/queryClient';
import { describeError } from '@/lib/refusals/describeError';
import { dropDraft } from '@/store/drafts';
import { showToast } from '@/store/toast';
import type { InputOf } from '@contracts/contract';
import {
  orderRefusals,
  purchaseOrderDetail,
  type PurchaseOrderStatus,
  purchaseOrderTransition,
} from '@contracts/orders';
import { refusedAs } from '@contracts/refusal';

export type Particulars = Pick<InputOf<typeof purchaseOrderTransition>, 'reason' | 'lines'>;
export type OrderMove = ReturnType<typeof useOrderMove>;

/** No move can be undone, so each is a button that opens a sheet, and the sheet sends it. */
export function useOrderMove(id: string) {
  const [asked, setAsked] = useState<PurchaseOrderStatus>();
  const onClose = () => setAsked(undefined);
  const noteDraftFor = (to: PurchaseOrderStatus) => `order-note-${id}-${to}`;
  const command = useCommand(purchaseOrderTransition, {
    onSuccess: async (_, { to }) => {
      dropDraft(noteDraftFor(to));
      // The sheet waits for the new state, so that it never closes onto the old buttons.
      await queryClient.invalidateQueries({ queryKey: [purchaseOrderDetail.name] });
      onClose();
    },
    onError: (error) => {
      if (!refusedAs(error, orderRefusals, 'order_moved_on')) return;
      onClose();
      showToast(describeError(error));
    },
  });
  const disabled = !useOnline();

  const ask = (to: PurchaseOrderStatus) => {
    command.reset();
    setAsked(to);
  };
  return {
    asked,
    noteDraft: asked && noteDraftFor(asked),
    button: (to: PurchaseOrderStatus) => ({ disabled, onPress: () => ask(to) }),
    sheet: { command, onClose },
    send: (particulars?: Particulars) => asked && command.mutate({ id, to: asked, ...particulars }),
  };
}
