import { plural, t } from '@lingui/core/macro';

import { useExpiryWindow } from '@/hooks/useExpiryWindow';
import { daysBetween } from '@/lib/clock';
import { lotStatus } from '@rules/lots';

import { describeExpiry } from './describeLot';
import { Pill } from '../ui/Pill';

/** Red once expired, amber with the days left inside the pharmacy's window, else the date. */
export function ExpiryPill({ expiry }: { expiry: string | null }) {
  const window = useExpiryWindow();
  if (!expiry) return null;
  const status = lotStatus(expiry, window);
  if (status === 'good') return <Pill label={describeExpiry(expiry)} />;
  if (status === 'expired') return <Pill tone="danger" label={t`Expired`} />;
  const days = daysBetween(window.today, expiry);
  return (
    <Pill
      tone="warning"
      label={days ? plural(days, { one: '# day left', other: '# days left' }) : t`Expires today`}
    />
  );
}
