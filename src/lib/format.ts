import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import { vietnamDay } from '@rules/days';

import { addDays, inVietnam } from './clock';
import type { DateRange } from './dateRange';

export const formatNumber = (value: number, decimals = 2) =>
  i18n.number(value, { maximumFractionDigits: decimals }).replace('-', '−');

/** A change, always with its sign: +5, −2, 0. */
export const formatChange = (value: number) => `${value > 0 ? '+' : ''}${formatNumber(value)}`;

export const formatMoney = (dong: number) => `${formatNumber(dong || 0, 0)}\u00a0₫`;

export const formatPercent = (percent: number) => `${formatNumber(percent)}%`;

export const formatQty = (qty: number, unit: string) => `${formatNumber(qty)}\u00a0${unit}`;

// Day first in both languages: that is how packs and invoices in Vietnam are printed.
export const formatDay = (when: string) => inVietnam(when).format('DD/MM/YYYY');

const formatTime = (instant: string) => inVietnam(instant).format('HH:mm');

export const formatInstant = (instant: string) => `${formatDay(instant)} ${formatTime(instant)}`;

/** An instant for lists: "Today 09:12", "Yesterday 17:40", else the full date. */
export function formatRecent(instant: string, today: string): string {
  const time = formatTime(instant);
  if (vietnamDay(instant) === today) return t`Today ${time}`;
  if (vietnamDay(instant) === addDays(today, -1)) return t`Yesterday ${time}`;
  return formatInstant(instant);
}

/** `name` is null once the author's profile has been deleted. */
export const formatAuthor = (name: string | null) => name ?? t`Former member`;

/** Joins the parts of a detail line, leaving out the empty ones. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export function formatRange({ from, to }: DateRange): string {
  if (from === to) return formatDay(from);
  const first = inVietnam(from);
  return `${first.isSame(inVietnam(to), 'year') ? first.format('DD/MM') : formatDay(from)} – ${formatDay(to)}`;
}

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
