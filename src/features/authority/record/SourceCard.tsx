import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { Fact } from '@/components/ui/Totals';
import type { authorityRecord } from '@contracts/authority';
import type { OutputOf } from '@contracts/contract';

type SourcedRecord = OutputOf<typeof authorityRecord>;

function sourceOf({ sale_id, goods_in_id, reason }: SourcedRecord) {
  if (sale_id) {
    return {
      icon: 'receipt-outline',
      title: t`Open the sale`,
      onPress: () => router.push(`/sales/${sale_id}`),
    } as const;
  }
  if (goods_in_id) {
    const onPress = () => router.push(`/goods-in/${goods_in_id}`);
    return { icon: 'download-outline', title: t`Open the Goods In`, onPress } as const;
  }
  if (reason === 'opening-balance') {
    return {
      icon: 'cube-outline',
      title: t`Stock when reporting started`,
      detail: t`With any opening Goods In`,
    } as const;
  }
  return {
    icon: 'lock-closed-outline',
    title: t`A colleague's sale`,
    detail: t`Only its seller and owners can open it`,
  } as const;
}

export function SourceCard({ record }: { record: SourcedRecord }) {
  const { icon, ...source } = sourceOf(record);
  const { practice_license_code, supplier_id, note } = record.content;
  return (
    <Card title={t`Source`}>
      <Row surface="inset" leading={<Tile icon={icon} />} {...source} />
      {practice_license_code ? <Fact label={t`Licence number`} value={practice_license_code} /> : null}
      {supplier_id ? <Fact label={t`Supplier's tax code`} value={supplier_id} /> : null}
      {note ? <Fact label={t`Note`} value={note} /> : null}
    </Card>
  );
}
