import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Fact } from '@/components/ui/Totals';
import { useCommand } from '@/hooks/useCommand';
import { formatNumber } from '@/lib/format';
import { showToast } from '@/store/toast';
import { reviewPrescriptions } from '@contracts/productImport';

import { setTicked } from './store';

interface Props {
  rx: string[];
  rest: string[];
  onClose: () => void;
}

export function FinishSheet({ rx, rest, onClose }: Props) {
  const leave = (message: string) => {
    setTicked(rx, false);
    showToast(message);
    goBack();
  };
  const finish = useCommand(reviewPrescriptions, { onSuccess: () => leave(t`The list is finished`) });
  const save = useCommand(reviewPrescriptions, {
    onSuccess: () => leave(t`Ticks saved. The rest waits in Warnings.`),
  });

  return (
    <Sheet title={t`Have you ticked them all?`} onClose={onClose}>
      <View className="gap-2 rounded-inset bg-inset p-3.5">
        <Fact label={t`Prescription required`} value={formatNumber(rx.length)} />
        <Fact label={t`Sold without a prescription`} value={formatNumber(rest.length)} />
      </View>
      <Text tone="muted">{t`You can change any of them later by editing the product.`}</Text>
      <ErrorNotice error={finish.error ?? save.error} />
      <Button
        label={t`Yes, finish the list`}
        busy={finish.isPending}
        disabled={save.isPending}
        onPress={() => finish.mutate({ rx, not_rx: rest })}
      />
      {rx.length > 0 && rest.length > 0 && (
        <Button
          look="secondary"
          label={t`Save and continue later`}
          busy={save.isPending}
          disabled={finish.isPending}
          onPress={() => save.mutate({ rx, not_rx: [] })}
        />
      )}
    </Sheet>
  );
}
