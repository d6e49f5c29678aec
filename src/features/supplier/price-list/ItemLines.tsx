import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Pill, Pills } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { describeItem, describeMinimum } from '@/lib/describePack';
import { dotted, formatChange, formatMoney, formatNumber } from '@/lib/format';
import { fieldsOf } from '@/lib/sheets/layout';

import type { Field, ItemFields } from './reading/fields';
import type { MatchedRow } from './reading/plan';
import { cellOf, fieldLabels } from './words';

const About = ({ item }: { item: ItemFields }) => (
  <Text variant="detail">{dotted(item.code, describeItem(item))}</Text>
);

export function ItemSummary({ item }: { item: ItemFields }) {
  return (
    <>
      <About item={item} />
      <Pills>
        <Text variant="row" figures className="mr-1">{`${formatMoney(item.price)}/${item.unit}`}</Text>
        {item.min_order_qty > 1 && <Pill label={describeMinimum(item)} />}
        {item.pack_size === null && <Pill label={t`No pack size`} />}
        {!item.in_stock && <Pill tone="warning" label={t`Out of stock`} />}
      </Pills>
    </>
  );
}

function formatField(item: ItemFields, field: Field) {
  const cell = cellOf(item, field);
  if (typeof cell !== 'number') return cell || '–';
  return field === 'price' ? formatMoney(cell) : formatNumber(cell);
}

export function ItemChanges({ before, item }: MatchedRow) {
  const labels = fieldLabels();
  const changedFields = fieldsOf(labels).filter((field) => cellOf(before, field) !== cellOf(item, field));
  const priceChangePercent =
    before.price === 0 ? 0 : Math.round((100 * (item.price - before.price)) / before.price);
  return (
    <>
      <About item={item} />
      {changedFields.map((field) => (
        <View key={field} className="gap-0.5 rounded-inset bg-inset px-3 py-2.5">
          <Text variant="detail">
            {dotted(
              labels[field],
              field === 'price' && priceChangePercent !== 0 && `${formatChange(priceChangePercent)}%`,
            )}
          </Text>
          <Text variant="detail" figures>
            {`${formatField(before, field)} → `}
            <Text variant="label" tone="info" figures>
              {formatField(item, field)}
            </Text>
          </Text>
        </View>
      ))}
      {before.archived && (
        <Pills>
          <Pill tone="info" icon="archive-outline" label={t`Back from the archive`} />
        </Pills>
      )}
    </>
  );
}
