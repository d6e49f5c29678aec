import { t } from '@lingui/core/macro';
import type { z } from 'zod';

import { commonRefusals } from '@contracts/refusal';

import { formatMoney, formatNumber } from '../format';
import { wording } from './wording';

export function describeLimit(bounds: z.infer<typeof commonRefusals.out_of_bounds>): string {
  const min = formatNumber(bounds.min);
  const max = formatNumber(bounds.max);
  const most = formatMoney(bounds.max);
  const megabytes = formatNumber(bounds.max / 2 ** 20);
  switch (bounds.limit) {
    case 'quantity':
      return t`A quantity must be from ${min} to ${max}.`;
    case 'unit_price':
      return t`A price must be from 0 to ${most}.`;
    case 'amount':
      return t`An amount must be from 0 to ${most}.`;
    case 'tier_percent':
      return t`A tier's discount must be from ${min} to ${max}%.`;
    case 'lines':
      return t`A document must have from ${min} to ${max} lines.`;
    case 'name':
    case 'text':
      return t`Use at most ${max} characters.`;
    case 'report_days':
      return t`A report covers at most ${max} days.`;
    case 'request':
      return t`That is too much to send at once. The limit is ${megabytes} MB.`;
    default:
      return t`Enter a value from ${min} to ${max}.`;
  }
}

export const commonWording = wording(commonRefusals, {
  signed_out: () => t`Your session has ended. Sign in again.`,
  forbidden: () => t`Your account isn't allowed to do this.`,
  not_found: () => t`This record doesn't exist, or you don't have access to it.`,
  reason_required: () => t`Give a reason.`,
  invalid_input: () => t`Something entered isn't valid. Check it and try again.`,
  out_of_bounds: describeLimit,
  id_reused: () => t`An earlier version of this was already saved.`,
});
