import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { describeError } from '@/lib/refusals/describeError';
import { showToast } from '@/store/toast';
import { catalogRefusals } from '@contracts/catalog';
import { refusedAs } from '@contracts/refusal';

import { ItemFields } from './ItemFields';
import { type FixedParts, itemForm, type ParsedItem, type TypedItem } from './itemForm';
import { returnToCatalog } from '../links';

interface Props {
  title: string;
  initial: TypedItem;
  draftName: string;
  fixed?: FixedParts;
  command: { isPending: boolean; error: unknown };
  save: (values: ParsedItem) => Promise<unknown>;
  onDiscarded: () => void;
  above?: ReactNode;
  below?: ReactNode;
}

const isCodeTaken = (error: unknown) => refusedAs(error, catalogRefusals, 'code_taken');

export function ItemFormScreen({ initial, draftName, fixed, command, save, above, below, ...screen }: Props) {
  const form = useRecordForm(itemForm, initial, draftName);

  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
      form.discardDraft();
      showToast(t`Item saved`);
      returnToCatalog();
    } catch (error) {
      if (isCodeTaken(error)) form.setError('code', { message: describeError(error) }, { shouldFocus: true });
    }
  });

  return (
    <EditorScreen
      {...screen}
      form={form}
      saveLabel={t`Save item`}
      saving={command.isPending}
      error={isCodeTaken(command.error) ? null : command.error}
      onSave={submit}
    >
      {above}
      <ItemFields control={form.control} fixed={fixed} />
      {below}
    </EditorScreen>
  );
}
