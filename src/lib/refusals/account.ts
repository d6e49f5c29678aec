import { t } from '@lingui/core/macro';

import { accountRefusals } from '@contracts/account';

import { wording } from './wording';

export const accountWording = wording(accountRefusals, {
  already_member: () => t`This account already belongs to a pharmacy or supplier.`,
  membership_ended: () => t`The owner has deactivated you at this pharmacy. Ask them to let you back in.`,
  unknown_invite_code: () => t`No pharmacy has this invite code. Ask the owner for the current one.`,
  last_owner: () => t`A pharmacy needs an active owner. Make someone else an owner first.`,
});
