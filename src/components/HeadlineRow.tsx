import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { dotted, formatDay } from '@/lib/format';
import type { Headline } from '@contracts/news';

import { Row } from './ui/Row';
import { Tile } from './ui/Tile';

export function HeadlineRow({ headline, surface }: { headline: Headline; surface?: 'card' }) {
  const { id, title, published_at, minutes } = headline;
  return (
    <Row
      surface={surface}
      leading={<Tile icon="newspaper-outline" tone="info" />}
      title={title}
      detail={dotted(formatDay(published_at), t`${minutes} min read`)}
      onPress={() => router.push(`/news/${id}`)}
    />
  );
}
