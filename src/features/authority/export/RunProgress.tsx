import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { formatNumber } from '@/lib/format';

import { type Run, stopRun } from '../queries';

export function RunProgress({ run: { total, pending, received, stopping } }: { run: Run }) {
  const toSend = formatNumber(pending - received);
  const awaited = formatNumber(received);
  return (
    <View className="gap-2">
      <Row
        title={t`Sending to the authority`}
        detail={t`${toSend} to send · ${awaited} awaiting a result`}
        trailing={<Button small look="secondary" label={t`Stop`} busy={stopping} onPress={stopRun} />}
      />
      {/* A record that awaits its result is half done. */}
      <Progress
        label={t`Sending to the authority`}
        total={total}
        done={Math.max(0, total - pending + received / 2)}
      />
    </View>
  );
}
