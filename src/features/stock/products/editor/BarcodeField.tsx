import { t } from '@lingui/core/macro';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { ScanButton } from '@/components/scanner/ScanButton';

import type { BarcodePath, ProductControl } from './productForm';

export function BarcodeField({ control, name }: { control: ProductControl; name: BarcodePath }) {
  const { field } = useController({ control, name });
  return (
    <TextField
      control={control}
      name={name}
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
