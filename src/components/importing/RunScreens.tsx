import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { formatNumber, formatPercent } from '@/lib/format';
import { Refusal } from '@contracts/refusal';

import { lineKinds, linesOfKind } from './lines';
import type { Run } from './useBatches';
import { Screen } from '../navigation/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { Rows } from '../ui/Rows';
import { Fact } from '../ui/Totals';

interface Props {
  header: { title: string; subtitle: string };
  run: Run;
}

export function ProgressScreen({ header, run }: Props) {
  const { sent, batches, error } = run;
  const footer = error && (
    <>
      {!(error instanceof Refusal) && <Button label={t`Continue the import`} onPress={run.resume} />}
      <Button look="secondary" label={t`Back to the preview`} onPress={run.giveUp} />
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      {error ? (
        <Empty
          icon="pause-outline"
          tone="warning"
          title={t`The import has stopped`}
          message={t`What was saved is kept, and nothing will be added twice.`}
        />
      ) : (
        <Empty
          icon="cloud-upload-outline"
          title={t`Importing…`}
          message={t`Keep Senkho open until it has finished.`}
        />
      )}
      <Card>
        <Fact label={t`Saved so far`} value={formatPercent(Math.round((100 * sent) / batches.length))} />
        <Progress label={t`Saved so far`} done={sent} total={batches.length} />
        <ErrorNotice error={error} />
      </Card>
    </Screen>
  );
}

export function ResultScreen({ header, run, next }: Props & { next: ReactNode }) {
  const counts = lineKinds().map((line) => ({ ...line, count: linesOfKind(run.lines, line.kind).length }));
  return (
    <Screen {...header} footer={next}>
      <Empty icon="checkmark-circle-outline" tone="success" title={t`The import is done`} />
      {linesOfKind(run.lines, 'problem').length > 0 && (
        <Notice
          message={t`Rows with problems were left out. Correct them in the file and import it again.`}
          action={{ label: t`See the rows`, onPress: run.giveUp }}
        />
      )}
      <Card>
        <Rows>
          {counts.map(
            ({ kind, label, tone, count }) =>
              count > 0 && <Fact key={kind} label={label} tone={tone} value={formatNumber(count)} />,
          )}
          {run.facts}
        </Rows>
      </Card>
    </Screen>
  );
}
