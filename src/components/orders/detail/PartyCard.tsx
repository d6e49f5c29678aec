import { t } from '@lingui/core/macro';

import type { FullOrder } from '@contracts/orders';

import { callPhone } from '../../sharing';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Pill, Pills } from '../../ui/Pill';
import { RoundButton } from '../../ui/RoundButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Monogram } from '../../ui/Tile';
import { describeParties, dueDay, isAwaited } from '../orderWords';
import { TierPill } from '../TierPill';

/** The other side of the order and how to reach it, with the order's terms and note. */
export function PartyCard({ order, side }: { order: FullOrder; side: 'pharmacy' | 'supplier' }) {
  const { name, phone } = order[side];
  const { note, tier_name, percent } = order;
  const day = dueDay(order);
  return (
    <Card role="group" aria-label={name}>
      <Row
        leading={<Monogram name={name} />}
        title={name}
        detail={phone ?? undefined}
        trailing={
          phone && (
            <RoundButton
              icon="call-outline"
              tone="accent"
              label={t`Call ${name}`}
              onPress={() => callPhone(phone)}
            />
          )
        }
      />
      <Text variant="detail" selectable>
        {describeParties(order)[side].join('\n')}
      </Text>
      {(tier_name !== null || isAwaited(order)) && (
        <Pills>
          <TierPill name={tier_name} percent={percent} />
          {isAwaited(order) && <Pill icon="calendar-outline" label={t`Due ${day}`} />}
        </Pills>
      )}
      {note ? <Notice tone="muted" icon="create-outline" message={t`Note: ${note}`} /> : null}
    </Card>
  );
}
