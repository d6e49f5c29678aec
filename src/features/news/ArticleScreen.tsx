import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Pill, Pills } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/useRead';
import { formatDay } from '@/lib/format';
import { newsArticle } from '@contracts/news';

import { Markdown } from './Markdown';

export function ArticleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const article = useRead(newsArticle, { id });
  return (
    <Screen
      title={t`News`}
      offlineMessage={t`You're offline. News needs a connection.`}
      onRefresh={article.refetch}
    >
      <Loaded read={article}>
        {({ title, published_at, body }) => (
          <Card>
            <Pills>
              <Pill tone="info" icon="calendar-outline" label={formatDay(published_at)} />
            </Pills>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <Markdown source={body} />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
