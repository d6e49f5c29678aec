import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { RowList } from '@/components/ui/RowList';
import type { ReadState } from '@/hooks/useRead';

interface Props<Summary> {
  title: string;
  read: ReadState<readonly Summary[]>;
  renderRow: (document: Summary) => ReactElement;
  empty: ReactElement;
  /** The main button, which starts a document. */
  start: { label: string; onPress: () => void };
  /** Stays under the title: a search box. */
  pinned?: ReactNode;
  /** Above the documents: work that is waiting. */
  header?: ReactNode;
}

/** The screen that lists one kind of stock document, newest first. */
export function DocumentHistory<Summary extends { id: string }>({
  title,
  start,
  pinned,
  ...list
}: Props<Summary>) {
  return (
    <Screen title={title} scroll={false} pinned={pinned} footer={<Button icon="add" {...start} />}>
      <RowList {...list} rows={list.read.data} keyOf={({ id }) => id} />
    </Screen>
  );
}
