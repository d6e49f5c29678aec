import { t } from '@lingui/core/macro';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { optionalLabel } from '@contracts/fields';

import { readScan } from './readScan';
import { ScanButton } from './ScanButton';
import type { Bound } from '../forms/FieldFrame';
import { TextField } from '../forms/TextField';

/** A keyboard-style scanner types a GS1 code whole, and only its GTIN names the product. */
export const typedBarcode = z
  .string()
  .transform((text): unknown => readScan(text).code)
  .pipe(optionalLabel);

export function BarcodeField<Values extends FieldValues, Parsed>(bound: Bound<Values, Parsed>) {
  const { field } = useController(bound);
  return (
    <TextField
      {...bound}
      label={t`Barcode`}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <View className="-mr-2.5">
          <ScanButton tone="muted" onScan={({ code }) => field.onChange(code)} />
        </View>
      }
    />
  );
}
