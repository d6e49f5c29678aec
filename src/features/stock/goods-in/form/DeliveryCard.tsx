import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useProducts } from '@/hooks/useProducts';
import { formatNumber } from '@/lib/format';
import { showToast } from '@/store/toast';

import { InvoiceField, InvoiceSeenNotice } from './InvoiceField';
import type { HeadControl } from './useHeadForm';
import { countLines } from '../../documents/DocumentRow';
import { checkLine } from '../draft/checkLine';
import type { Draft, DraftStore } from '../draft/store';
import { withNewProducts } from '../linking/links';

function CheckedLines({ draft }: { draft: DraftStore }) {
  const lineCount = useStore(draft, ({ lines }) => lines.length);
  const readyCount = useStore(
    draft,
    ({ lines }) => lines.filter((line) => checkLine(line, false).isReady).length,
  );
  return (
    <View className="min-h-[52px] w-[46%] justify-center gap-0.5 rounded-inset bg-inset px-3">
      <Text variant="detail">{t`Checked`}</Text>
      <Text variant="row" figures>{`${formatNumber(readyCount)} / ${countLines(lineCount)}`}</Text>
    </View>
  );
}

const countUnlinked = ({ lines }: Draft) =>
  lines.filter((line) => !line.product && !checkLine(line, false).isReady).length;

/** Spares a first large order a sheet for every line. */
function CreateAll({ draft }: { draft: DraftStore }) {
  const products = useProducts().data ?? [];
  const unlinked = useStore(draft, countUnlinked);
  if (unlinked < 2) return null;
  const create = () => {
    draft.setLines((lines) => withNewProducts(lines, products));
    const left = countUnlinked(draft.getState());
    if (left)
      showToast(t`Link the other ${left} by hand: you have a similar name, or the pack size is unknown.`);
  };
  return (
    <Notice
      tone="info"
      icon="sparkles-outline"
      message={plural(unlinked, { other: '# items have no product yet' })}
      action={{ label: t`Create the new ones`, onPress: create }}
    />
  );
}

export function DeliveryCard({ draft, control }: { draft: DraftStore; control: HeadControl }) {
  return (
    <Card>
      <View className="flex-row gap-1.5">
        <InvoiceField control={control} />
        <CheckedLines draft={draft} />
      </View>
      <InvoiceSeenNotice control={control} />
      <CreateAll draft={draft} />
    </Card>
  );
}
