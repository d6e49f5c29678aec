import { z } from 'zod';

import { edge, pagedRpc, rpc } from './contract.ts';
import { day, id, instant, label } from './fields.ts';
import { LIMITS } from './limits.ts';
import { noDetails } from './refusal.ts';
import { isGtin } from '../rules/barcode.ts';

export const recordKind = z.enum(['in', 'sale']);
export type RecordKind = z.infer<typeof recordKind>;

export const recordStage = z.enum(['waiting', 'claimed', 'received', 'sent', 'refused', 'unknown']);
export type RecordStage = z.infer<typeof recordStage>;

/** How the error of a record in the `unknown` stage begins. */
export const UNKNOWN_OUTCOME = 'outcome unknown: ';

const recordStatus = z.enum(['pending', 'sent', 'failed']);
export type RecordStatus = z.infer<typeof recordStatus>;

const reason = z.enum(['opening-balance', 'supplier', 'return', 'sale-retail']);

// What the authority requires may still be missing here: the endpoint is the judge of that.
const formItem = z.object({
  drug_id: z.string().optional(),
  unit_id: z.string(),
  quantity: z.number(),
  batch_no: z.string().optional(),
  expiry_date: day.optional(),
  price: z.number().optional(),
  // A shop's own barcode is no GTIN, and is left out.
  gtin: z.string().refine(isGtin).optional().catch(undefined),
});

/** A record as the authority takes it. Parsing a record's content with this drops what is only for our screens. */
export const recordForm = z.object({
  transaction_date: instant,
  reason,
  reference_number: z.string(),
  supplier_id: z.string().optional(),
  practice_license_code: z.string().optional(),
  note: z.string().optional(),
  items: z.array(formItem),
});
export type RecordForm = z.infer<typeof recordForm>;

const recordHead = z.object({
  id,
  kind: recordKind,
  reason,
  reference: z.string(),
  at: instant,
  stage: recordStage,
  error: z.string().nullable(),
  attempt: z.number(),
  transaction_id: z.string().nullable(),
  claimed_at: instant.nullable(),
});
export type RecordHead = z.infer<typeof recordHead>;

const recordItem = formItem.extend({ product_id: id, name: z.string(), unit: z.string() });
export type RecordItem = z.infer<typeof recordItem>;

const fullRecord = recordHead.extend({ content: recordForm.extend({ items: z.array(recordItem) }) });
export type FullRecord = z.infer<typeof fullRecord>;

/** `received` is the part of `pending` that awaits a verdict; `refused` the part of `failed` that got a clear no. */
export const tally = z.object({
  pending: z.number(),
  sent: z.number(),
  failed: z.number(),
  received: z.number(),
  refused: z.number(),
});
export type Tally = z.infer<typeof tally>;

const days = { from: day, to: day };

export const authorityOverview = rpc(
  'authority_overview',
  z.object(days),
  z.object({
    sale: tally,
    in: tally,
    /** The opening balance, until it is sent. */
    opening: recordHead.nullable(),
    /** The first day before these with a record still to send. */
    unsent_since: day.nullable(),
  }),
);
export type AuthorityOverview = z.infer<typeof authorityOverview.output>;

export const authorityRecordList = pagedRpc(
  'authority_record_list',
  { ...days, status: recordStatus.nullish() },
  recordHead,
);

export const authorityFile = pagedRpc('authority_file', days, fullRecord);

export const authorityRecord = rpc(
  'authority_record',
  z.object({ id }),
  fullRecord.extend({ goods_in_id: id.nullable(), sale_id: id.nullable() }),
);

const productGap = z.object({
  id,
  name: z.string(),
  ingredient: z.string(),
  maker: z.string(),
  unit: z.string(),
  lacks_reg_no: z.boolean(),
  lacks_unit: z.boolean(),
  lacks_lot: z.boolean(),
});
export type ProductGap = z.infer<typeof productGap>;

export const authorityGaps = rpc(
  'authority_gaps',
  z.object(days),
  z.object({
    total: z.number(),
    products: z.array(productGap),
    units: z.array(z.object({ name: z.string(), unit_id: z.string() })),
    /** The pharmacy's units that aren't among the authority's `units`, each with the one it was matched to. */
    own_units: z.array(z.object({ name: z.string(), unit_id: z.string().nullable() })),
  }),
);
export type AuthorityGaps = z.infer<typeof authorityGaps.output>;

export const matchAuthorityUnit = rpc(
  'match_authority_unit',
  z.object({ unit: label, unit_id: label }),
  z.object({}),
);

const reportingSettings = z.object({
  username: z.string().nullable(),
  password_refused: z.boolean(),
  starts_at: instant,
  start_fixed: z.boolean(),
  opening_already_sent: z.boolean(),
  opening_fixed: z.boolean(),
});
export type ReportingSettings = z.infer<typeof reportingSettings>;

export const authoritySettings = rpc('authority_settings', z.object({}), reportingSettings);

export const setAuthorityStart = rpc(
  'set_authority_start',
  reportingSettings.pick({ starts_at: true, opening_already_sent: true }),
  reportingSettings,
);

/** Where this deployment sends records, if anywhere. */
export const authorityEndpoint = edge(
  'authority_endpoint',
  z.object({}),
  z.object({ host: z.string().nullable() }),
);

export const authorityLogin = z.object({
  username: label,
  password: z.string().min(1).max(LIMITS.nameLength),
});
export type AuthorityLogin = z.infer<typeof authorityLogin>;

/** Tests the connection with a harmless read. An owner's new `login` is kept only if the authority accepts it. */
export const authorityConnect = edge(
  'authority_connect',
  z.object({ login: authorityLogin.optional() }),
  z.object({}),
);

/** What the user saw on the authority's portal after an attempt with an unknown outcome. */
const lookedUp = z.object({ attempt: z.int32(), found: z.boolean() });

/** One batch. While it answers `more`, call again after `wait_ms`, without the retry options. */
export const authorityExport = edge(
  'authority_export',
  z.union([
    z.object({ record_id: id, retry: z.boolean().default(true), looked_up: lookedUp.optional() }),
    z.object({ ...days, retry: z.boolean().default(false) }),
  ]),
  tally.extend({ submitted: z.number(), more: z.boolean(), wait_ms: z.number() }),
);

export const authorityRefusals = {
  authority_not_configured: noDetails,
  authority_account_needed: noDetails,
  authority_password_refused: noDetails,
  authority_unreachable: z.object({ cause: z.string() }),
  authority_busy: z.object({ wait_ms: z.number() }),
  outcome_unknown: noDetails,
  gone_to_authority: noDetails,
  reporting_has_begun: noDetails,
  start_out_of_range: noDetails,
  too_many_records: z.object({ max: z.number() }),
};
