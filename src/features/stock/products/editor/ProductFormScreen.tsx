import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { Fields } from '@/components/forms/Fields';
import { useZodForm } from '@/components/forms/useZodForm';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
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
  const form = useZodForm(productForm, initial, draftName);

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
  const discard = () => {
    form.discardDraft();
    props.onDiscarded();
  };

  return (
    <Screen
      title={props.title}
      footer={
        <>
          {!takenBarcode(command.error) && <ErrorNotice error={command.error} />}
          <Button label={t`Save product`} busy={command.isPending} onPress={submit} />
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
      <Fields>
        <ProductFields control={form.control} unitFixed={props.unitFixed} />
      </Fields>
      {children}
    </Screen>
  );
}
