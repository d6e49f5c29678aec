import { t } from '@lingui/core/macro';

import type { GoodsOutKind } from '@contracts/goodsOut';

export const kindName = (kind: GoodsOutKind) =>
  ({ return: t`Return to supplier`, destroy: t`Destruction`, loss: t`Loss` })[kind];
