import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { copyText } from '@/components/sharing';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { formatInstant } from '@/lib/format';
import type { RecordHead } from '@contracts/authority';

import { ExportErrorNotice } from '../ExportErrorNotice';
import { useExport, useRun } from '../queries';

interface LookUpProps {
  record: RecordHead;
  onAnswer: (found: boolean) => void;
  onClose: () => void;
}

function LookUpSheet({ record: { reference, at }, onAnswer, onClose }: LookUpProps) {
  return (
    <Sheet title={t`Look it up first`} onClose={onClose}>
      <Text tone="muted">
        {t`Search for this reference on the authority's portal. Send it again only if it isn't there: a duplicate can't be deleted.`}
      </Text>
      <Row
        surface="inset"
        title={reference}
        detail={formatInstant(at)}
        trailing={
          <RoundButton
            icon="copy-outline"
            tone="accent"
            label={t`Copy`}
            onPress={() => copyText(reference)}
          />
        }
      />
      <Button label={t`It's on the portal`} onPress={() => onAnswer(true)} />
      <Button
        look="secondary"
        label={t({ message: 'Send again', context: 'authority record' })}
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}

export function RecordActions({ record }: { record: RecordHead }) {
  const online = useOnline();
  const isRunning = useRun((run) => run !== null);
  const exporting = useExport();
  // Held as it was when she went to look, so that her answer can't be taken for one about a later attempt.
  const [lookingUp, setLookingUp] = useState<RecordHead>();

  const isUnderWay = record.stage === 'claimed' || record.stage === 'received';
  const send = (looked_up?: { attempt: number; found: boolean }) => {
    setLookingUp(undefined);
    exporting.mutate({ request: { record_id: record.id, retry: !isUnderWay, looked_up }, total: 1 });
  };

  return (
    <>
      <ExportErrorNotice error={exporting.error} onClear={exporting.reset} />
      <Button
        icon="refresh-outline"
        label={isUnderWay ? t`Check results` : t({ message: 'Retry', context: 'authority record' })}
        busy={isRunning}
        disabled={!online}
        onPress={() => (record.stage === 'unknown' ? setLookingUp(record) : send())}
      />
      {lookingUp && (
        <LookUpSheet
          record={lookingUp}
          onAnswer={(found) => send({ attempt: lookingUp.attempt, found })}
          onClose={() => setLookingUp(undefined)}
        />
      )}
    </>
  );
}
