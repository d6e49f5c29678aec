import { plural, t } from '@lingui/core/macro';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useOnline } from '@/hooks/useOnline';
import type { ReadState } from '@/hooks/useRead';
import { fieldsOf } from '@/lib/sheets/layout';

import { FileScreen } from './FileScreen';
import { KindTiles } from './KindTiles';
import { type LineKind, linesOfKind, type PreviewLine } from './lines';
import type { OpenFile } from './openFile';
import { ProgressScreen, ResultScreen } from './RunScreens';
import { type Batch, useBatches } from './useBatches';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardPart } from '../ui/CardPart';
import { Empty } from '../ui/Empty';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { RowList } from '../ui/RowList';
import { Rows } from '../ui/Rows';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';

/** The initial filter is the first of these that has rows. */
const FILTER_PRIORITY: LineKind[] = ['problem', 'check', 'changed', 'new', 'unchanged', 'skipped'];

interface Props<Field extends string> {
  file: OpenFile<Field>;
  /** Undefined until `read` has what the file is compared with. */
  lines: PreviewLine[] | undefined;
  read?: ReadState<unknown> & { isFetching?: boolean };
  /** The main button, or null when the file would change nothing. `facts` go on the result's card. */
  apply: { label: string; batches: () => Batch[]; facts?: ReactNode } | null;
  /** The buttons under the result. */
  next: ReactNode;
  /** Applies to the whole file. */
  warning?: string;
  /** Additional rows of the options card. */
  children?: ReactNode;
}

function Line({ row, title, body }: PreviewLine) {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-start gap-3">
        <Text variant="row" numberOfLines={6} className="flex-1">
          {title}
        </Text>
        <Pill label={t`Row ${row}`} />
      </View>
      {body?.()}
    </View>
  );
}

/** The preview, then the progress and the result. */
export function ImportPreview<Field extends string>({
  file,
  lines,
  read,
  apply,
  next,
  warning,
  children,
}: Props<Field>) {
  const online = useOnline();
  const { run, start } = useBatches();
  const [chosenKind, setChosenKind] = useState<LineKind>();
  const kind =
    chosenKind ??
    FILTER_PRIORITY.find((candidate) => lines?.some((line) => line.kind === candidate)) ??
    'new';
  const shown = useMemo(() => lines && linesOfKind(lines, kind), [lines, kind]);

  const header = { title: file.title, subtitle: file.name };
  if (run?.status === 'success') return <ResultScreen header={header} run={run} next={next} />;
  if (run) return <ProgressScreen header={header} run={run} />;

  function startImport() {
    if (!apply || !lines) return;
    // Resets the filter, so that "See the rows" on the result screen opens the problem rows.
    setChosenKind(undefined);
    start({ lines, batches: apply.batches(), facts: apply.facts });
  }

  const footer = lines && (
    <Button
      label={apply?.label ?? t`Nothing to import`}
      disabled={!apply || !online || Boolean(read?.error)}
      busy={read?.isFetching}
      onPress={startImport}
    />
  );
  const count = fieldsOf(file.layout.columns).length;
  const summary = lines && (
    <>
      {warning ? <Notice message={warning} /> : null}
      <Card>
        <Rows>
          <Row
            leading={<Tile icon="grid-outline" />}
            title={plural(count, { one: '# column read', other: '# columns read' })}
            detail={t`Check or change them`}
            onPress={file.editColumns}
          />
          {children}
        </Rows>
      </Card>
      {lines.length > 0 && <KindTiles lines={lines} value={kind} onChange={setChosenKind} />}
    </>
  );
  const emptyState = lines?.length ? (
    <Text tone="muted" className="py-6 text-center">{t`The file has no rows of this kind.`}</Text>
  ) : (
    <Empty
      icon="document-outline"
      tone="warning"
      title={t`There are no rows under the header`}
      message={t`Fill in the file and save it, then choose it again.`}
    >
      <Button small look="white" label={t`Choose another file`} onPress={file.close} />
    </Empty>
  );
  return (
    <FileScreen file={file} scroll={false} footer={footer}>
      <RowList
        rows={shown}
        read={read}
        header={summary}
        keyOf={(line) => `${line.kind} ${line.row}`}
        renderRow={(line) => (
          <CardPart first={line === shown?.[0]} last={line === shown?.at(-1)}>
            <Line {...line} />
          </CardPart>
        )}
        empty={emptyState}
      />
    </FileScreen>
  );
}
