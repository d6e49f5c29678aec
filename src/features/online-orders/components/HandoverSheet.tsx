import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';
import { useCommand } from '@/hooks/useCommand';
import { dotted } from '@/lib/format';
import { payTypeChoices } from '@/lib/payTypes';
import { showToast } from '@/store/toast';
import { type OnlineOrder, onlineOrderTransition } from '@contracts/onlineOrders';
import type { PayType } from '@contracts/sales';

export function HandoverSheet({
  order: { id, total, contact_name, external_ref },
  onClose,
}: {
  order: OnlineOrder;
  onClose: () => void;
}) {
  const [delivered, setDelivered] = useState(false);
  const [payType, setPayType] = useState<PayType>('cash');
  const complete = useCommand(onlineOrderTransition, {
    onSuccess: () => {
      onClose();
      showToast(t`Order completed and recorded as a sale`);
    },
  });
  return (
    <ConfirmSheet
      title={t`Complete order`}
      message={dotted(contact_name, external_ref)}
      confirmLabel={t`Complete order`}
      command={complete}
      onConfirm={() => complete.mutate({ id, to: 'completed', pay_type: payType, delivered })}
      onClose={onClose}
    >
      <Segments
        value={delivered}
        onChange={setDelivered}
        choices={[
          { value: false, label: t`Handed over` },
          { value: true, label: t`Delivered` },
        ]}
      />
      <Text variant="label">{t`Payment type`}</Text>
      <Segments value={payType} onChange={setPayType} choices={payTypeChoices()} />
      <Totals label={t`Total`} total={total} />
    </ConfirmSheet>
  );
}
