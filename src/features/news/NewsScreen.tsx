import { t } from '@lingui/core/macro';

import { HeadlineRow } from '@/components/HeadlineRow';
import { Screen } from '@/components/navigation/Screen';
import { Empty } from '@/components/ui/Empty';
import { RowList } from '@/components/ui/RowList';
import { usePagedRead } from '@/hooks/useRead';
import { listNews } from '@contracts/news';

export function NewsScreen() {
  const news = usePagedRead(listNews, {});
  return (
    <Screen title={t`News`} offlineMessage={t`You're offline. News needs a connection.`} scroll={false}>
      <RowList
        read={news}
        rows={news.data}
        keyOf={({ id }) => id}
        renderRow={(headline) => <HeadlineRow headline={headline} surface="card" />}
        empty={
          <Empty
            icon="newspaper-outline"
            tone="info"
            title={t`No news yet`}
            message={t`Recalls, new rules and tips will appear here.`}
          />
        }
      />
    </Screen>
  );
}
