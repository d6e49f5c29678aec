import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { Segments } from '@/components/ui/Segments';
import { type Printable, printPage, sharePdf } from '@/lib/printing';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';
import type { Sale } from '@contracts/sales';

import { printedReceipt } from './printedReceipt';
import { PAPER_WIDTHS_MM, usePreferences } from '../preferences';

/** `received` is the cash handed over, which only the counter knows. */
export function ReceiptActions({ sale, received = null }: { sale: Sale; received?: number | null }) {
  const pharmacy = useSession((session) => session.pharmacy);
  const paperMm = usePreferences((preferences) => preferences.paperMm);
  if (!pharmacy) return null;

  const sendTo = (output: (receipt: Printable) => Promise<void>) => () =>
    output(printedReceipt(sale, pharmacy, paperMm, received)).catch(() =>
      showToast(t`Couldn't prepare the receipt. Try again.`),
    );
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1">
        <Segments
          choices={PAPER_WIDTHS_MM.map((value) => ({ value, label: `${value} mm` }))}
          value={paperMm}
          onChange={(width) => usePreferences.setState({ paperMm: width })}
        />
      </View>
      <RoundButton icon="share-outline" tone="accent" label={t`Share receipt`} onPress={sendTo(sharePdf)} />
      <Button
        small
        label={t`Print`}
        spokenLabel={t`Print receipt`}
        onPress={sendTo(printPage)}
        className="min-w-16"
      />
    </View>
  );
}
