import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { useOpenFlags } from '@/hooks/useOpenFlags';

import { FlagRow } from './FlagRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Rows } from '../ui/Rows';

const ROWS_SHOWN = 5;

/** The latest flagged work that awaits the owner. Nothing while there is none. */
export function OpenFlags() {
  const flags = useOpenFlags().data;
  if (!flags?.length) return null;
  return (
    <Card
      title={t`Flagged work`}
      action={<Button look="link" label={t`See all`} onPress={() => router.push('/flagged')} />}
    >
      <Rows>
        {flags.slice(0, ROWS_SHOWN).map((flag) => (
          <FlagRow key={flag.id} flag={flag} />
        ))}
      </Rows>
    </Card>
  );
}
