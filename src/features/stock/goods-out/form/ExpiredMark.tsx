import { ExpiryPill } from '@/components/products/ExpiryPill';
import { Pills } from '@/components/ui/Pill';
import { useToday } from '@/hooks/useToday';
import { isExpired } from '@rules/lots';

export function ExpiredMark({ expiry }: { expiry: string | null }) {
  const today = useToday();
  if (!isExpired(expiry, today)) return null;
  return (
    <Pills>
      <ExpiryPill expiry={expiry} />
    </Pills>
  );
}
