import { ExpiryPill } from '@/components/products/ExpiryPill';
import { Pills } from '@/components/ui/Pill';
import { today } from '@/lib/clock';
import { isExpired } from '@rules/lots';

export function ExpiredMark({ expiry }: { expiry: string | null }) {
  if (!isExpired(expiry, today())) return null;
  return (
    <Pills>
      <ExpiryPill expiry={expiry} />
    </Pills>
  );
}
