import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { FlagRow } from '@/components/queue/FlagRow';
import { Empty } from '@/components/ui/Empty';
import { RowList } from '@/components/ui/RowList';
import { Segments } from '@/components/ui/Segments';
import { usePagedRead } from '@/hooks/useRead';
import { flaggedWork, type FlagStatus } from '@contracts/queue';

export function FlaggedWorkScreen() {
  const [status, setStatus] = useState<FlagStatus>('open');
  const flags = usePagedRead(flaggedWork, { status });
  return (
    <Screen
      title={t`Flagged work`}
      scroll={false}
      pinned={
        <Segments<FlagStatus>
          value={status}
          onChange={setStatus}
          choices={[
            { value: 'open', label: t`To review` },
            { value: 'posted', label: t`Recorded` },
            { value: 'dismissed', label: t`Dismissed` },
          ]}
        />
      }
    >
      <RowList
        read={flags}
        rows={flags.data}
        keyOf={({ id }) => id}
        renderRow={(flag) => <FlagRow surface="card" flag={flag} />}
        empty={
          <Empty
            icon="flag-outline"
            title={t`Nothing here`}
            message={t`Offline work that can't be posted is kept for the owner, who posts or dismisses it.`}
          />
        }
      />
    </Screen>
  );
}
