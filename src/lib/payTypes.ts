import { t } from '@lingui/core/macro';

import { payType, type PayType } from '@contracts/sales';

export const payTypeName = (type: PayType) =>
  ({ cash: t`Cash`, transfer: t`Bank transfer`, card: t`Card` })[type];

export const payTypeChoices = () => payType.options.map((value) => ({ value, label: payTypeName(value) }));
