import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { formatFlagOrigin, flagTitle } from '@/components/queue/FlagRow';
import { NotLoaded } from '@/components/ui/Loaded';
import { useProducts } from '@/hooks/useProducts';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { useIsOwner } from '@/store/session';
import { flaggedDetail } from '@contracts/queue';

import { FlagDecision } from './FlagDecision';
import { FlaggedContent } from './FlaggedContent';

export function FlagScreen() {
  const today = useToday();
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(flaggedDetail, { id });
  const products = useProducts();
  const isOwner = useIsOwner();
  const flag = products.data && read.data;
  return (
    <Screen
      title={flag ? flagTitle(flag) : t`Flagged work`}
      subtitle={flag && formatFlagOrigin(flag, today)}
      scroll={!flag}
      footer={isOwner && flag?.status === 'open' && <FlagDecision flag={flag} />}
    >
      {flag ? <FlaggedContent flag={flag} read={read} /> : <NotLoaded read={read.data ? products : read} />}
    </Screen>
  );
}
