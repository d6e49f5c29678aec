import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { Fact } from '@/components/ui/Totals';
import { useRead } from '@/hooks/useRead';
import { formatInstant } from '@/lib/format';
import { authoritySettings, type ReportingSettings } from '@contracts/authority';

import { LoginCard } from './LoginCard';
import { StartSheet } from './StartSheet';

function Settings({ settings }: { settings: ReportingSettings }) {
  const [editingStart, setEditingStart] = useState(false);
  const { starts_at, start_fixed, opening_already_sent, opening_fixed } = settings;
  return (
    <>
      <LoginCard settings={settings} onConnected={() => setEditingStart(!start_fixed)} />
      <Card
        title={t`Start of reporting`}
        action={
          !opening_fixed && <Button look="link" label={t`Change`} onPress={() => setEditingStart(true)} />
        }
      >
        <Fact label={t`Report from`} value={formatInstant(starts_at)} />
        <Fact
          label={t`Opening balance`}
          value={opening_already_sent ? t`From your old software` : t`From Senkho`}
        />
        {opening_fixed && (
          <Text variant="detail">{t`Records have already gone to the authority, so this can't change.`}</Text>
        )}
      </Card>
      {editingStart && <StartSheet settings={settings} onClose={() => setEditingStart(false)} />}
    </>
  );
}

export function AuthorityAccountScreen() {
  const read = useRead(authoritySettings, {});
  return (
    <Screen title={t`Authority account`} subtitle={t`National drug database`} onRefresh={read.refetch}>
      <Loaded read={read}>{(settings) => <Settings settings={settings} />}</Loaded>
    </Screen>
  );
}
