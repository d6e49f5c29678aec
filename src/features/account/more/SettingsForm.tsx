import { t } from '@lingui/core/macro';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { changesTo, type useRecordForm } from '@/components/forms/useRecordForm';
import { goBack } from '@/components/navigation/goBack';
import { showToast } from '@/store/toast';
import type { Contract } from '@contracts/contract';

import { useAccountCommand } from '../useAccountCommand';

interface Props<Typed extends { id: string }, Parsed> {
  title: string;
  /** The stored values. Only the fields that differ from them are sent. */
  record: object;
  form: ReturnType<typeof useRecordForm<Typed, Parsed>>;
  contract: Contract<z.ZodType<unknown, Partial<NoInfer<Parsed>>>>;
  children: ReactNode;
}

export function SettingsForm<Typed extends { id: string }, Parsed extends object>({
  title,
  record,
  form,
  contract,
  children,
}: Props<Typed, Parsed>) {
  // A session refresh replaces `record`, while the form keeps the values that it was mounted with.
  const [initialRecord] = useState(record);
  const update = useAccountCommand(contract, form, () => {
    showToast(t`Saved`);
    goBack();
  });
  return (
    <EditorScreen
      title={title}
      form={form}
      saveLabel={t`Save`}
      saving={update.isPending}
      error={update.error}
      onSave={form.handleSubmit((values) => update.mutate(changesTo(initialRecord, values)))}
      onDiscarded={goBack}
    >
      {children}
    </EditorScreen>
  );
}
