import { t } from '@lingui/core/macro';

import type { PricedLine } from './pricing';

export const getLineName = ({ product }: PricedLine) => product?.name ?? t`Removed product`;
