import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useCommand } from '@/hooks/useCommand';
import { type Flag, resolveFlagged } from '@contracts/queue';

/** The owner's two answers to flagged work. */
export function FlagDecision({ flag: { id, command: kind } }: { flag: Flag }) {
  const [to, setTo] = useState<'posted' | 'dismissed'>();
  const close = () => setTo(undefined);
  const command = useCommand(resolveFlagged, { onSuccess: close });
  const ask = (target: typeof to) => () => {
    command.reset();
    setTo(target);
  };
  return (
    <View className="flex-row gap-2">
      <Button look="danger" label={t`Dismiss it`} onPress={ask('dismissed')} />
      <Button className="flex-1" label={t`Post it`} onPress={ask('posted')} />
      {to === 'posted' && (
        <ConfirmSheet
          title={t`Post it as it was made?`}
          message={
            kind === 'post_sale'
              ? t`The sale is recorded under its own seller, time and prices.`
              : t`Each count is measured against the stock at the moment it was made.`
          }
          confirmLabel={t`Post it`}
          command={command}
          onConfirm={() => command.mutate({ id, to })}
          onClose={close}
        />
      )}
      {to === 'dismissed' && (
        <ReasonSheet
          title={t`Dismiss it for good?`}
          message={t`It stays on file with your reason, and changes neither stock nor revenue.`}
          confirmLabel={t`Dismiss it`}
          command={command}
          onConfirm={(reason) => command.mutate({ id, to, reason })}
          onClose={close}
        />
      )}
    </View>
  );
}
