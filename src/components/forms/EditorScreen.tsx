import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { Fields } from './Fields';
import { Screen } from '../navigation/Screen';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';

interface Props {
  title: string;
  form: { wasRestored: boolean; discardDraft: () => void };
  saveLabel: string;
  saving: boolean;
  /** A failure that no field shows. */
  error: unknown;
  onSave: () => void;
  onDiscarded: () => void;
  children: ReactNode;
}

/** A record's fields over its save button, with a way to throw away a draft that has come back. */
export function EditorScreen({
  title,
  form,
  saveLabel,
  saving,
  error,
  onSave,
  onDiscarded,
  children,
}: Props) {
  const discard = () => {
    form.discardDraft();
    onDiscarded();
  };
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={saveLabel} busy={saving} onPress={onSave} />
        </>
      }
    >
      {form.wasRestored && (
        <Notice
          tone="info"
          icon="document-text-outline"
          message={t`These changes aren't saved yet.`}
          action={{ label: t`Discard`, onPress: discard }}
        />
      )}
      <Fields>{children}</Fields>
    </Screen>
  );
}
