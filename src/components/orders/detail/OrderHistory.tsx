import { t } from '@lingui/core/macro';

import { useToday } from '@/hooks/useToday';
import { dotted, formatRecent } from '@/lib/format';
import type { TrailStep } from '@contracts/orders';

import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Rows } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import { describeStep } from '../orderWords';

/** Who moved the order, when and why. */
export function OrderHistory({ trail }: { trail: TrailStep[] }) {
  const today = useToday();
  return (
    <Card role="group" aria-label={t`History`} title={t`History`}>
      <Rows>
        {trail.map((step) => {
          const { what, who, why } = describeStep(step);
          return (
            <Row key={step.step} title={what} detail={dotted(who, formatRecent(step.at, today))}>
              {why ? (
                <Text variant="detail" tone="ink">
                  {why}
                </Text>
              ) : null}
            </Row>
          );
        })}
      </Rows>
    </Card>
  );
}
