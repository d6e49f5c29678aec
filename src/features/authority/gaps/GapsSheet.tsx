import { plural, t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { DateRange } from '@/lib/dateRange';
import { useIsOwner } from '@/store/session';
import type { AuthorityGaps } from '@contracts/authority';

import { GapPills } from './GapPills';
import { openGaps } from '../links';

const NAMED = 4;

interface Props {
  gaps: AuthorityGaps;
  range: DateRange;
  onSendAnyway: () => void;
  onClose: () => void;
}

export function GapsSheet({ gaps: { total, products }, range, onSendAnyway, onClose }: Props) {
  const isOwner = useIsOwner();
  const unnamed = total - NAMED;
  const fillIn = () => {
    onClose();
    openGaps(range);
  };
  return (
    <Sheet
      title={plural(total, { one: '# medicine lacks details', other: '# medicines lack details' })}
      onClose={onClose}
    >
      <Text tone="muted">
        {t`The authority is likely to refuse the records they are in.`}{' '}
        {isOwner ? '' : t`An owner can fill them in.`}
      </Text>
      <Rows>
        {products.slice(0, NAMED).map((gap) => (
          <Row key={gap.id} title={gap.name}>
            <GapPills gap={gap} />
          </Row>
        ))}
        {unnamed > 0 && (
          <Text variant="detail">
            {plural(unnamed, { one: 'and # more medicine', other: 'and # more medicines' })}
          </Text>
        )}
      </Rows>
      {isOwner && <Button label={t`Fill in missing details`} onPress={fillIn} />}
      <Button look="secondary" label={t`Send anyway`} onPress={onSendAnyway} />
    </Sheet>
  );
}
