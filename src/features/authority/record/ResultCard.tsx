import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Fact } from '@/components/ui/Totals';
import { useRead } from '@/hooks/useRead';
import { formatInstant } from '@/lib/format';
import { useIsOwner } from '@/store/session';
import { authorityGaps, type RecordHead, type RecordStage, UNKNOWN_OUTCOME } from '@contracts/authority';
import { vietnamDay } from '@rules/days';

import { openGaps } from '../links';
import { failureText } from '../recordWords';
import { StagePill } from '../StagePill';

const explain = (stage: RecordStage) =>
  ({
    waiting: t`It goes with the next export of its day.`,
    claimed: t`It is on its way to the authority.`,
    received: t`The authority has received it and hasn't decided yet.`,
    sent: t`The authority has accepted it.`,
    refused: t`Fix the cause, then retry. The record is rebuilt from your latest details.`,
    unknown: t`It is sent again only if you confirm, because the authority can't delete a duplicate.`,
  })[stage];

export function ResultCard({ record }: { record: RecordHead }) {
  const { stage, error, claimed_at, transaction_id } = record;
  const failure = failureText(record);
  const cause = stage === 'unknown' && error?.slice(UNKNOWN_OUTCOME.length);
  const itsDay = { from: vietnamDay(record.at), to: vietnamDay(record.at) };
  const canMend = useIsOwner() && stage === 'refused';
  const gaps = useRead(authorityGaps, itsDay, { enabled: canMend }).data;

  return (
    <Card title={t`Result`} action={<StagePill stage={stage} />}>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Text tone="muted">{explain(stage)}</Text>
      {claimed_at ? <Fact label={t`Last attempt`} value={formatInstant(claimed_at)} /> : null}
      {transaction_id ? <Fact label={t`Authority's transaction`} value={transaction_id} /> : null}
      {cause ? <Fact label={t`Technical detail`} value={cause} /> : null}
      {canMend && Boolean(gaps?.total) && (
        <Button small look="tinted" label={t`Fill in missing details`} onPress={() => openGaps(itsDay)} />
      )}
    </Card>
  );
}
