import { t } from '@lingui/core/macro';

import { DocumentCard } from '@/components/documents/DocumentCard';
import { Pill } from '@/components/ui/Pill';
import { payTypeName } from '@/lib/payTypes';
import type { SaleSummary } from '@contracts/sales';

export const QueuedPill = () => <Pill tone="warning" label={t`Queued`} />;

/** Cash is the default, so only other sales carry a pill. */
function SalePill({ sale }: { sale: SaleSummary }) {
  if (sale.status === 'voided') return <Pill tone="danger" label={t`Voided`} />;
  if (sale.channel === 'online') return <Pill tone="info" label={t`Online`} />;
  return sale.pay_type === 'cash' ? null : <Pill label={payTypeName(sale.pay_type)} />;
}

export function SaleRow({ sale, queued }: { sale: SaleSummary; queued?: boolean }) {
  const { first_line: name } = sale;
  const others = sale.line_count - 1;
  return (
    <DocumentCard
      href={`/sales/${sale.id}`}
      title={others ? t`${name} and ${others} more` : name}
      amount={sale.total}
      reference={sale.number}
      postedAt={sale.at}
      authorName={sale.seller_name}
      pill={queued ? <QueuedPill /> : <SalePill sale={sale} />}
    />
  );
}
