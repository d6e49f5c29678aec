import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Empty } from '@/components/ui/Empty';
import { usePagedRead } from '@/hooks/useRead';
import { dotted } from '@/lib/format';
import { goodsOutHistory } from '@contracts/goodsOut';

import { DocumentHistory } from '../../documents/DocumentHistory';
import { DocumentRow } from '../../documents/DocumentRow';
import { countLots } from '../../lots/countLots';
import { useOutgoing } from '../form/draft';
import { kindName } from '../goodsOutWords';

export function GoodsOutHistoryScreen() {
  const read = usePagedRead(goodsOutHistory, {});
  const inDraft = useOutgoing(({ lines }) => lines.length);
  return (
    <DocumentHistory
      title={t`Goods Out`}
      read={read}
      start={{
        label: inDraft ? dotted(t`Continue the draft`, countLots(inDraft)) : t`New Goods Out`,
        onPress: () => router.push('/goods-out/new'),
      }}
      renderRow={(posted) => (
        <DocumentRow
          document={posted}
          href={`/goods-out/${posted.id}`}
          title={kindName(posted.kind)}
          value={posted.total}
        />
      )}
      empty={
        <Empty
          icon="exit-outline"
          title={t`Nothing has gone out yet`}
          message={t`Record goods that are returned, destroyed or lost.`}
        />
      }
    />
  );
}
