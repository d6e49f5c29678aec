import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { dotted, formatMoney, formatPercent } from '@/lib/format';

interface Change {
  /** Nothing shows while this is undefined or equal to `to`. */
  from: number | undefined;
  to: number;
}

const lookOf = (dearer: boolean) =>
  dearer
    ? ({ tone: 'warning', icon: 'trending-up-outline' } as const)
    : ({ tone: 'success', icon: 'trending-down-outline' } as const);

export function PriceChange({ from, to, name }: Change & { name?: string }) {
  if (from === undefined || from === to) return null;
  const [before, now] = [formatMoney(from), formatMoney(to)];
  const change = to > from ? t`Price up from ${before} to ${now}` : t`Price down from ${before} to ${now}`;
  return <Notice {...lookOf(to > from)} message={dotted(name, change)} />;
}

export function TierChange({ from, to }: Change) {
  if (from === undefined || from === to) return null;
  const [before, now] = [formatPercent(from), formatPercent(to)];
  return (
    <Notice
      tone={lookOf(to < from).tone}
      icon="ribbon-outline"
      message={t`Your discount has changed from ${before} to ${now}`}
    />
  );
}

export function TotalChange({ from, to }: Change) {
  if (from === undefined || from === to) return null;
  const [before, now] = [formatMoney(from), formatMoney(to)];
  return <Notice {...lookOf(to > from)} message={t`The total was ${before} and is now ${now}`} />;
}
