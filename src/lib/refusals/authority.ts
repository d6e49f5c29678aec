import { t } from '@lingui/core/macro';

import { authorityRefusals } from '@contracts/authority';

import { formatNumber } from '../format';
import { wording } from './wording';

export const authorityWording = wording(authorityRefusals, {
  authority_not_configured: () =>
    t`Sending to the authority isn't set up on this server. You can still share the records as a file.`,
  authority_account_needed: () =>
    t`The authority asks for your pharmacy's account, so nothing was sent. An owner enters it once.`,
  authority_password_refused: () =>
    t`The authority refused the username or password. To avoid a lock-out, it isn't tried until an owner enters it again.`,
  authority_unreachable: ({ cause }) => t`The authority isn't answering. Try again later. (${cause})`,
  authority_busy: () =>
    t`Another export is running, or the authority has asked us to wait. Try again shortly.`,
  outcome_unknown: () => t`The authority may already have this record. Look it up on its portal first.`,
  gone_to_authority: () => t`This Goods In has gone to the drug authority, so it can't be voided.`,
  reporting_has_begun: () => t`Records have already gone to the authority, so this can't change.`,
  start_out_of_range: () => t`Choose a day from the year 2000 up to today.`,
  too_many_records: (limit) => {
    const max = formatNumber(limit.max);
    return t`A file holds at most ${max} records. Choose fewer days.`;
  },
});
