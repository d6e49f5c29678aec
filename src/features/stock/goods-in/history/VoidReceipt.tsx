import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { type GoodsIn, voidGoodsIn } from '@contracts/goods';

function VoidSheet({ receipt, onClose }: { receipt: GoodsIn; onClose: () => void }) {
  const command = useCommand(voidGoodsIn, { onSuccess: onClose });
  return (
    <ReasonSheet
      title={t`Void this Goods In?`}
      message={
        receipt.purchase_order_id
          ? t`Its goods come off your stock, and its order can be received again. This can't be undone.`
          : t`Its goods come off your stock. This can't be undone.`
      }
      confirmLabel={t`Void Goods In`}
      command={command}
      onConfirm={(reason) => command.mutate({ id: receipt.id, reason })}
      onClose={onClose}
    />
  );
}

/** The owner's way to take a Goods In back, or why there is none. */
export function VoidReceipt({ receipt }: { receipt: GoodsIn }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {receipt.actions.includes('void') ? (
        <Button small look="danger" label={t`Void Goods In`} onPress={() => setAsking(true)} />
      ) : (
        <Text variant="detail" className="px-4 text-center">
          {t`It can no longer be voided: some of its stock has left or is reserved, or it has gone to the drug authority.`}
        </Text>
      )}
      {asking && <VoidSheet receipt={receipt} onClose={() => setAsking(false)} />}
    </>
  );
}
