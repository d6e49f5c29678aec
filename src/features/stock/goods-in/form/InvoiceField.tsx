import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/forms/TextField';
import { Notice } from '@/components/ui/Notice';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead } from '@/hooks/useRead';
import { formatDay } from '@/lib/format';
import { findInvoice } from '@contracts/goods';

import type { HeadControl } from './useHeadForm';
import { nameSource } from '../goodsInWords';

export function InvoiceField({ control }: { control: HeadControl }) {
  return (
    <TextField
      compact
      control={control}
      name="invoice_no"
      label={t`Invoice number`}
      autoCapitalize="characters"
      autoCorrect={false}
      className="flex-1"
    />
  );
}

export function InvoiceSeenNotice({ control }: { control: HeadControl }) {
  const invoice_no = useDebounced(useWatch({ control, name: 'invoice_no' })).trim();
  const supplier_name = useDebounced(useWatch({ control, name: 'supplier_name' }));
  const found = useRead(findInvoice, { invoice_no, supplier_name }, { enabled: invoice_no !== '' });
  const receipt = found.data?.receipt;
  if (!receipt) return null;
  const date = formatDay(receipt.at);
  const supplier = nameSource(receipt);
  return (
    <Notice
      message={t`This invoice number was entered on ${date}, from ${supplier}.`}
      action={{ label: t`View`, onPress: () => router.push(`/goods-in/${receipt.id}`) }}
    />
  );
}
