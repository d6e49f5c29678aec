import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { dotted, formatRecent } from '@/lib/format';
import { payTypeName } from '@/lib/payTypes';
import type { SaleSummary } from '@contracts/sales';

import { Amount } from './SaleParts';

export const QueuedPill = () => <Pill tone="warning" label={t`Queued`} />;

function SalePill({ sale }: { sale: SaleSummary }) {
  if (sale.status === 'voided') return <Pill tone="danger" label={t`Voided`} />;
  if (sale.channel === 'online') return <Pill tone="info" label={t`Online`} />;
  return <Pill label={payTypeName(sale.pay_type)} />;
}

export function SaleRow({ sale, queued }: { sale: SaleSummary; queued?: boolean }) {
  const { first_line: name } = sale;
  const others = sale.line_count - 1;
  return (
    <Row
      surface="card"
      title={others ? t`${name} and ${others} more` : name}
      detail={sale.number}
      trailing={
        <>
          <Amount dong={sale.total} />
          {queued ? <QueuedPill /> : <SalePill sale={sale} />}
        </>
      }
      onPress={() => router.push(`/sales/${sale.id}`)}
    >
      <Text variant="detail">{dotted(formatRecent(sale.at), sale.seller_name ?? t`Former member`)}</Text>
    </Row>
  );
}
