import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useCommand } from '@/hooks/useCommand';
import { type OnlineOrder, onlineOrderTransition } from '@contracts/onlineOrders';

import { HandoverSheet } from './HandoverSheet';

export function OnlineOrderActions({ order }: { order: OnlineOrder }) {
  const { id, actions, items } = order;
  const [asking, setAsking] = useState<'rejected' | 'completed'>();
  const close = () => setAsking(undefined);
  const move = useCommand(onlineOrderTransition, { onSuccess: close });

  return (
    <>
      {!asking && <ErrorNotice error={move.error} />}
      <View className="flex-row gap-2">
        {actions.includes('rejected') && (
          <Button small look="danger" label={t`Reject`} onPress={() => setAsking('rejected')} />
        )}
        <View className="flex-1">
          {actions.includes('accepted') && (
            <Button
              small
              label={t`Accept order`}
              busy={move.isPending}
              disabled={items.some(({ obstacle }) => obstacle)}
              onPress={() => move.mutate({ id, to: 'accepted' })}
            />
          )}
          {actions.includes('ready') && (
            <Button
              small
              label={t`Mark ready`}
              busy={move.isPending}
              onPress={() => move.mutate({ id, to: 'ready' })}
            />
          )}
          {actions.includes('completed') && (
            <Button small label={t`Complete order`} onPress={() => setAsking('completed')} />
          )}
        </View>
      </View>
      {asking === 'rejected' && (
        <ReasonSheet
          title={t`Reject this order?`}
          confirmLabel={t`Reject`}
          command={move}
          onConfirm={(reason) => move.mutate({ id, to: 'rejected', reason })}
          onClose={close}
        />
      )}
      {asking === 'completed' && <HandoverSheet order={order} onClose={close} />}
    </>
  );
}
