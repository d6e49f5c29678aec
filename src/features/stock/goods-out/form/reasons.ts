import { t } from '@lingui/core/macro';
import { z } from 'zod';

import { optionalLabel, prose } from '@contracts/fields';
import { goodsOutKind, type GoodsOutKind } from '@contracts/goodsOut';

const causeNames = () => ({
  expired: t`Past its expiry date`,
  short_dated: t`Close to expiry`,
  damaged: t`Damaged`,
  recalled: t`Recalled`,
  wrong_goods: t`Delivered by mistake`,
  mislaid: t`Mislaid`,
  stolen: t`Stolen`,
  other: t`Another reason`,
});

const CAUSES: Record<GoodsOutKind, (keyof ReturnType<typeof causeNames>)[]> = {
  return: ['short_dated', 'expired', 'damaged', 'recalled', 'wrong_goods', 'other'],
  destroy: ['expired', 'damaged', 'recalled', 'other'],
  loss: ['mislaid', 'damaged', 'stolen', 'other'],
};

export const causeChoices = (kind: GoodsOutKind) =>
  CAUSES[kind].map((value) => ({ value, label: causeNames()[value] }));

/** The picked cause and the typed details make one reason. "Another reason" says nothing, so it needs the details. */
export const reasonForm = z
  .object({ kind: goodsOutKind, cause: z.string(), details: prose, supplier_name: optionalLabel })
  .transform(({ kind, cause, details, supplier_name }, context) => {
    const picked = causeChoices(kind).find(({ value }) => value === cause);
    if (!picked) context.addIssue({ code: 'custom', path: ['cause'], message: t`Choose a reason.` });
    if (cause === 'other' && !details)
      context.addIssue({ code: 'custom', path: ['details'], message: t`Say what happened.` });
    const reason = [cause !== 'other' && picked?.label, details].filter(Boolean).join(': ');
    return { kind, reason, supplier_name };
  });

export type TypedReason = z.input<typeof reasonForm>;
export type Reason = z.output<typeof reasonForm>;

export const NO_REASON: TypedReason = { kind: 'destroy', cause: '', details: '', supplier_name: '' };
