import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { Fields } from '@/components/forms/Fields';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead } from '@/hooks/useRead';
import { type KnownSupplier, knownSuppliers } from '@contracts/goods';

import { InvoiceField, InvoiceSeenNotice } from './InvoiceField';
import type { HeadControl, useHeadForm } from './useHeadForm';

function KnownSuppliers({
  control,
  onPick,
}: {
  control: HeadControl;
  onPick: (supplier: KnownSupplier) => void;
}) {
  const typed = useWatch({ control, name: 'supplier_name' });
  const known = useRead(knownSuppliers, { query: useDebounced(typed) }, { keepPrevious: true }).data
    ?.suppliers;
  if (!known?.some(({ name }) => name !== typed)) return null;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        {known.map((supplier) => (
          <Button
            key={supplier.name}
            small
            look={supplier.name === typed ? 'tinted' : 'secondary'}
            icon={supplier.used_before ? 'time-outline' : 'storefront-outline'}
            label={supplier.name}
            onPress={() => onPick(supplier)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

/** Where goods that weren't ordered here come from. */
export function SourceCard({ form: { control, setValue } }: { form: ReturnType<typeof useHeadForm> }) {
  const { field: opening } = useController({ control, name: 'opening' });
  const choose = ({ name, tax_code }: KnownSupplier) => {
    setValue('supplier_name', name, { shouldValidate: true });
    setValue('tax_code', tax_code ?? '', { shouldValidate: true });
  };
  return (
    <Card>
      <Segments
        choices={[
          { value: false, label: t`From a supplier` },
          { value: true, label: t`Opening stock` },
        ]}
        value={opening.value}
        onChange={opening.onChange}
      />
      {opening.value ? (
        <Text variant="detail">{t`What was on your shelves before you began. Lot and expiry may be left blank.`}</Text>
      ) : (
        <Fields>
          <TextField
            compact
            control={control}
            name="supplier_name"
            label={t`Supplier`}
            autoCapitalize="words"
          />
          <KnownSuppliers control={control} onPick={choose} />
          <View className="flex-row gap-1.5">
            <InvoiceField control={control} />
            <TextField
              compact
              control={control}
              name="tax_code"
              label={t`Tax code`}
              keyboardType="numbers-and-punctuation"
              className="flex-1"
            />
          </View>
          <InvoiceSeenNotice control={control} />
        </Fields>
      )}
    </Card>
  );
}
