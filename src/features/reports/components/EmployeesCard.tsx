import { t } from '@lingui/core/macro';

import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/Rows';
import { Monogram, Tile } from '@/components/ui/Tile';
import type { Report } from '@contracts/reports';

import { MoneyRow } from './MoneyRow';
import { describeShare, employeeName } from '../reportWords';

export function EmployeesCard({ report: { employees, total } }: { report: Report }) {
  return (
    <Card role="group" aria-label={t`By employee`} title={t`By employee`}>
      <Rows>
        {employees.map(({ id, name, ...takings }) => (
          <MoneyRow
            key={String(id)}
            leading={name ? <Monogram name={name} /> : <Tile icon="person-outline" tone="muted" />}
            title={employeeName(name)}
            detail={describeShare(takings, total)}
            amount={takings.revenue}
          />
        ))}
      </Rows>
    </Card>
  );
}
