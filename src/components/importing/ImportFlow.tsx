import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { haptics } from '@/lib/haptics';
import { type FieldTable, findLayout, type Layout, layoutProblems } from '@/lib/sheets/layout';
import type { Sheet } from '@/lib/sheets/sheet';

import { ColumnsScreen } from './ColumnsScreen';
import type { OpenFile } from './openFile';
import { pickSheets } from './pickSheets';
import { ShareRow } from './ShareRow';
import { describeFileError } from './words';
import { Screen } from '../navigation/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Empty } from '../ui/Empty';
import { Notice } from '../ui/Notice';
import { Rows } from '../ui/Rows';

interface Props<Field extends string> {
  title: string;
  intro: { title: string; message: string };
  fields: FieldTable<Field>;
  labels: Record<Field, string>;
  /** The template and the export, offered until a file is chosen. */
  downloads: ComponentProps<typeof ShareRow>[];
  /** Drawn once the columns are settled. It ends in an `ImportPreview`. */
  children: (file: OpenFile<Field>) => ReactNode;
}

/** Choosing a file and settling its columns. */
export function ImportFlow<Field extends string>({
  title,
  intro,
  fields,
  labels,
  downloads,
  children,
}: Props<Field>) {
  const [picked, setPicked] = useState<{ name: string; sheets: Sheet[]; layout: Layout<Field> }>();
  const [editingColumns, setEditingColumns] = useState(false);
  const pick = useMutation({
    mutationFn: pickSheets,
    gcTime: 0,
    onSuccess: (file) => {
      if (!file) return;
      const layout = findLayout(file.sheets, fields);
      setPicked({ ...file, layout });
      setEditingColumns(layoutProblems(layout, fields).length > 0 || file.sheets.length > 1);
    },
    onError: () => haptics.warning(),
  });

  if (!picked) {
    const footer = (
      <>
        {pick.error && <Notice tone="danger" message={describeFileError(pick.error)} />}
        <Button
          icon="folder-open-outline"
          label={t`Choose a file`}
          busy={pick.isPending}
          onPress={pick.mutate}
        />
      </>
    );
    return (
      <Screen title={title} footer={footer} offlineMessage={t`You're offline. Importing needs a connection.`}>
        <Empty icon="document-text-outline" {...intro} />
        <Card>
          <Rows>
            {downloads.map((download) => (
              <ShareRow key={download.title} {...download} />
            ))}
          </Rows>
        </Card>
      </Screen>
    );
  }

  const file: OpenFile<Field> = {
    ...picked,
    title,
    labels,
    editColumns: () => setEditingColumns(true),
    close: () => setPicked(undefined),
  };
  if (!editingColumns) return children(file);
  return (
    <ColumnsScreen
      file={file}
      fields={fields}
      onChange={(layout) => setPicked({ ...picked, layout })}
      onDone={() => setEditingColumns(false)}
    />
  );
}
