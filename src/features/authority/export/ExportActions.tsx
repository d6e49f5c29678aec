import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useOnline } from '@/hooks/useOnline';
import type { DateRange } from '@/lib/dateRange';
import type { AuthorityOverview } from '@contracts/authority';

import { countOf, hasRecords } from './countOf';
import { RunProgress } from './RunProgress';
import { ExportErrorNotice } from '../ExportErrorNotice';
import { ShareRecordsSheet } from '../files/ShareRecordsSheet';
import { GapsSheet } from '../gaps/GapsSheet';
import { useExport, useGapCheck, useRun } from '../queries';

interface Props {
  range: DateRange;
  overview: AuthorityOverview;
  lacksEndpoint: boolean;
}

function sendLabel(unsent: number, received: number) {
  if (unsent > 0) return plural(unsent, { one: 'Send # record', other: 'Send # records' });
  return received > 0 ? t`Check results` : t`Send records`;
}

export function ExportActions({ range, overview, lacksEndpoint }: Props) {
  const online = useOnline();
  const run = useRun();
  const check = useGapCheck();
  const exporting = useExport();
  const [retrying, setRetrying] = useState(false);
  const [sharing, setSharing] = useState(false);
  if (run) return <RunProgress run={run} />;

  const pending = countOf(overview, 'pending');
  const received = countOf(overview, 'received');
  const refused = countOf(overview, 'refused');
  const cannotSend = !online || lacksEndpoint || check.isPending;

  const clear = () => {
    check.reset();
    exporting.reset();
  };
  const start = (retry: boolean) => {
    check.reset();
    exporting.mutate({ request: { ...range, retry }, total: pending + (retry ? refused : 0) });
  };
  const checkThenStart = (retry: boolean) => {
    exporting.reset();
    setRetrying(retry);
    check.mutate(range, { onSuccess: (gaps) => gaps.total === 0 && start(retry) });
  };

  return (
    <>
      <ExportErrorNotice error={check.error ?? exporting.error} onClear={clear} />
      {refused > 0 && (
        <Button
          small
          look="danger"
          icon="refresh-outline"
          label={plural(refused, { one: 'Retry # refused record', other: 'Retry # refused records' })}
          busy={check.isPending && retrying}
          disabled={cannotSend}
          onPress={() => checkThenStart(true)}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          look="secondary"
          icon="share-outline"
          label={t`File`}
          spokenLabel={t`Share as a file`}
          disabled={!online || !hasRecords(overview)}
          onPress={() => setSharing(true)}
        />
        <Button
          className="flex-1"
          look={pending > 0 ? 'primary' : 'tinted'}
          label={sendLabel(pending - received, received)}
          busy={check.isPending && !retrying}
          disabled={cannotSend}
          onPress={() => checkThenStart(false)}
        />
      </View>
      {sharing && <ShareRecordsSheet range={range} onClose={() => setSharing(false)} />}
      {check.data && check.data.total > 0 && (
        <GapsSheet gaps={check.data} range={range} onSendAnyway={() => start(retrying)} onClose={clear} />
      )}
    </>
  );
}
