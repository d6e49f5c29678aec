import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { useToday } from '@/hooks/useToday';
import { dotted, formatAuthor, formatRecent } from '@/lib/format';
import { describeError } from '@/lib/refusals/describeError';
import type { Flag } from '@contracts/queue';
import { Refusal } from '@contracts/refusal';

import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';

export const flagTitle = ({ command }: Flag) =>
  command === 'post_sale' ? t`Flagged sale` : t`Flagged stock check`;

export const formatFlagOrigin = ({ user_name, flagged_at }: Flag, today: string) =>
  dotted(formatAuthor(user_name), formatRecent(flagged_at, today));

export const flagReason = ({ code, details }: Flag) => describeError(new Refusal(code, details));

export function FlagRow({ flag, surface }: { flag: Flag; surface?: 'card' }) {
  const today = useToday();
  const tone = flag.status === 'open' ? 'danger' : 'muted';
  return (
    <Row
      surface={surface}
      leading={<Tile icon="flag-outline" tone={tone} />}
      title={flagTitle(flag)}
      detail={formatFlagOrigin(flag, today)}
      onPress={() => router.push(`/flagged/${flag.id}`)}
    >
      <Text variant="detail" tone={tone}>
        {flagReason(flag)}
      </Text>
    </Row>
  );
}
