import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Toggle';
import { useCommand } from '@/hooks/useCommand';
import { formatMoney } from '@/lib/format';
import type { OutputOf } from '@contracts/contract';
import { type saleDetail, voidSale } from '@contracts/sales';

export function VoidSheet({ sale, onClose }: { sale: OutputOf<typeof saleDetail>; onClose: () => void }) {
  const [inCount, setInCount] = useState<boolean>();
  const command = useCommand(voidSale, { onSuccess: onClose });
  const total = formatMoney(sale.total);
  return (
    <ReasonSheet
      title={t`Void this sale?`}
      message={t`${total} comes off revenue and the goods go back to their lots. This can't be undone.`}
      confirmLabel={t`Void sale`}
      command={command}
      onConfirm={(reason) => command.mutate({ id: sale.id, reason, in_count: inCount })}
      onClose={onClose}
    >
      {sale.counted_since && (
        <>
          <Text variant="row">{t`Stock has been counted since. Were these goods in that count?`}</Text>
          <Tick
            label={t`Yes, they were on the shelf`}
            detail={t`Stock stays as it was counted.`}
            value={inCount === true}
            onChange={() => setInCount(true)}
          />
          <Tick
            label={t`No, they came back later`}
            detail={t`They are added to stock.`}
            value={inCount === false}
            onChange={() => setInCount(false)}
          />
        </>
      )}
    </ReasonSheet>
  );
}
