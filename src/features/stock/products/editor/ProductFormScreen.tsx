import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { describeError } from '@/lib/refusals/describeError';
import { showToast } from '@/store/toast';
import { productRefusals } from '@contracts/products';
import { commonRefusals, refusedAs } from '@contracts/refusal';

import { ProductFields } from './ProductFields';
import { fieldWithBarcode, type ParsedProduct, productForm, type TypedProduct } from './productForm';

interface Props {
  title: string;
  initial: TypedProduct;
  draftName: string;
  unitFixed?: boolean;
  command: { isPending: boolean; error: unknown };
  save: (values: ParsedProduct) => Promise<unknown>;
  onSaved: (id: string) => void;
  onDiscarded: () => void;
  children?: ReactNode;
}

const takenBarcode = (error: unknown) => refusedAs(error, productRefusals, 'barcode_taken')?.barcode;

export function ProductFormScreen({ initial, draftName, command, save, children, ...props }: Props) {
  const form = useRecordForm(productForm, initial, draftName);

  const submit = form.handleSubmit(async (values) => {
    const finish = (message: string) => {
      form.discardDraft();
      showToast(message);
      props.onSaved(values.id);
    };
    try {
      await save(values);
      finish(t`Product saved`);
    } catch (error) {
      const message = describeError(error);
      const code = takenBarcode(error);
      if (code) form.setError(fieldWithBarcode(values, code), { message }, { shouldFocus: true });
      if (refusedAs(error, commonRefusals, 'id_reused')) finish(message);
    }
  });

  return (
    <EditorScreen
      title={props.title}
      form={form}
      saveLabel={t`Save product`}
      saving={command.isPending}
      error={takenBarcode(command.error) ? null : command.error}
      onSave={submit}
      onDiscarded={props.onDiscarded}
    >
      <ProductFields control={form.control} unitFixed={props.unitFixed} />
      {children}
    </EditorScreen>
  );
}
