import { z } from 'zod';

import { pagedRpc, rpc } from './contract.ts';
import { id, instant, prose } from './fields.ts';

/** What every command that a phone may queue takes. With `auth_id`, only that login can send it. */
export const queueFields = {
  id,
  queued: z.boolean().nullish(),
  pharmacy_id: id.nullish(),
  auth_id: id.nullish(),
};

const refusal = { code: z.string(), details: z.unknown() };

/** A queued command is never refused: what can't be posted is kept for the owner. */
export const postedOrFlagged = <Shape extends z.ZodRawShape>(document: z.ZodObject<Shape>) =>
  z.union([
    document.extend({ outcome: z.literal('posted') }),
    z.object({ id, outcome: z.literal('flagged'), ...refusal }),
  ]);

const queueableCommand = z.enum(['post_sale', 'post_stock_check']);

const flagStatus = z.enum(['open', 'posted', 'dismissed']);
export type FlagStatus = z.infer<typeof flagStatus>;

const flag = z.object({
  id,
  command: queueableCommand,
  user_name: z.string().nullable(),
  ...refusal,
  flagged_at: instant,
  status: flagStatus,
  resolved_at: instant.nullable(),
  dismiss_reason: z.string().nullable(),
});
export type Flag = z.infer<typeof flag>;

/** `input` is whatever was sent, which may be the very reason for the flag. */
const flagWithInput = flag.extend({ input: z.unknown() });
export type FlagWithInput = z.infer<typeof flagWithInput>;

export const flaggedWork = pagedRpc('flagged_work', { status: flagStatus }, flag);

export const flaggedDetail = rpc('flagged_detail', z.object({ id }), flagWithInput);

export const resolveFlagged = rpc(
  'resolve_flagged',
  z.object({ id, to: flagStatus.exclude(['open']), reason: prose.nullish() }),
  flagWithInput,
);
