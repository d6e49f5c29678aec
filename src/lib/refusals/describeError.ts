import { t } from '@lingui/core/macro';

import { Refusal } from '@contracts/refusal';

import { accountWording } from './account';
import { authorityWording } from './authority';
import { catalogWording } from './catalog';
import { commonWording } from './common';
import { goodsWording } from './goods';
import { goodsOutWording } from './goodsOut';
import { importWording } from './imports';
import { onlineOrderWording } from './onlineOrders';
import { orderWording } from './orders';
import { productWording } from './products';
import { restockWording } from './restock';
import { saleWording } from './sales';

const WORDINGS = [
  commonWording,
  accountWording,
  orderWording,
  catalogWording,
  importWording,
  restockWording,
  productWording,
  goodsWording,
  goodsOutWording,
  saleWording,
  onlineOrderWording,
  authorityWording,
];

/** A sentence for the user about any error that `send` throws. */
export function describeError(error: unknown): string {
  if (!(error instanceof Refusal)) return t`No answer from the server. Check your connection and try again.`;
  return (
    WORDINGS.map((word) => word(error)).find(Boolean) ??
    t`The server refused this. Update the app and try again.`
  );
}
