import { t } from '@lingui/core/macro';

import type { Role } from '@contracts/account';

export const describeRole = (role: Role) =>
  ({ owner: t`Owner`, staff: t`Staff`, supplier: t`Supplier` })[role];
