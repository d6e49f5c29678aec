// The SQL functions behind an export. They take the secret key, so the app never sees these contracts.
import { z } from 'zod';

import { recordForm, recordKind, recordStage, tally } from '../contracts/authority.ts';
import { rpc } from '../contracts/contract.ts';
import { id } from '../contracts/fields.ts';

/** The pharmacy, and whatever else the export was asked: its days or its record, and what was looked up. */
const scope = z.looseObject({ pharmacy_id: id });
export type Scope = z.infer<typeof scope>;

const nothing = z.object({});
const attemptOf = { id, attempt: z.number() };

export const takeTurn = rpc(
  'authority_take_turn',
  scope,
  z.union([
    z.object({ turn: id, sealed: z.string().nullable(), refused: z.boolean() }),
    z.object({ wait_ms: z.number() }),
  ]),
);

export const endTurn = rpc(
  'authority_end_turn',
  scope.extend({
    turn: id,
    pause_ms: z.number().optional(),
    username: z.string().optional(),
    sealed: z.string().optional(),
    refused: z.boolean().optional(),
  }),
  nothing,
);

export const keepUnits = rpc(
  'authority_keep_units',
  scope.extend({ units: z.array(z.object({ id: z.string(), name: z.string() })) }),
  nothing,
);

export const reopen = rpc('authority_reopen', scope, nothing);

export const claim = rpc(
  'authority_claim',
  scope.extend({ most: z.number() }),
  z.object({ records: z.array(z.object({ ...attemptOf, kind: recordKind, payload: recordForm })) }),
);

export const awaited = rpc(
  'authority_awaited',
  scope.extend({ most: z.number() }),
  z.object({ records: z.array(z.object({ ...attemptOf, kind: recordKind, transaction_id: z.string() })) }),
);

const settlement = z.object({
  ...attemptOf,
  stage: recordStage,
  error: z.string().optional(),
  transaction_id: z.string().optional(),
});
export type Settlement = z.infer<typeof settlement>;

export const settle = rpc('authority_settle', scope.extend({ outcomes: z.array(settlement) }), nothing);

export const progress = rpc('authority_progress', scope, tally);
