import { z } from 'zod';

import { type RecordStage, UNKNOWN_OUTCOME } from '../contracts/authority.ts';

const ERROR_LENGTH = 2_000;
const REQUEST_TIMEOUT = 408;
const PAUSE_MS = { shortest: 1_000, unstated: 5_000, longest: 15 * 60_000 };

/** What came back from the authority. Status 0 means that nothing did, and then `text` says why. */
export interface Reply {
  status: number;
  text: string;
}

interface Outcome {
  stage: RecordStage;
  error?: string;
  transaction_id?: string;
}

export const identifier = z.union([z.string().min(1), z.int().transform(String)]);

const messages = z
  .array(z.union([z.string(), z.unknown().transform((message) => JSON.stringify(message))]))
  .catch([]);

function parseJson<Body>(schema: z.ZodType<Body>, text: string): Body | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The body of a successful reply, if it has the expected shape. */
export const bodyOf = <Body>(schema: z.ZodType<Body>, { status, text }: Reply) =>
  status >= 200 && status < 300 ? parseJson(schema, text) : undefined;

// Postgres takes neither a NUL nor half a surrogate pair, and one such text would lose a whole group's outcomes.
const storable = (text: string) => text.slice(0, ERROR_LENGTH).replace(/[\0\p{Surrogate}]/gu, '');

export function describeReply({ status, text }: Reply): string {
  const body = parseJson(z.object({ message: z.string().optional(), messages }), text);
  const words = [body?.message, ...(body?.messages ?? [])].filter(Boolean).join('\n');
  return storable(words || (status ? `HTTP ${status} ${text}`.trim() : text));
}

export const isClearNo = ({ status }: Reply) => status >= 400 && status < 500 && status !== REQUEST_TIMEOUT;

/** A 200 means received, not accepted. Anything but that or a clear no may have been stored all the same. */
export function outcomeOfSubmission(reply: Reply): Outcome {
  const receipt = bodyOf(z.object({ transaction_id: identifier }), reply);
  if (receipt) return { stage: 'received', ...receipt };
  if (isClearNo(reply)) return { stage: 'refused', error: describeReply(reply) };
  return { stage: 'unknown', error: UNKNOWN_OUTCOME + describeReply(reply) };
}

/** A status call that fails says nothing about the record, which stays received. */
export function outcomeOfStatus(reply: Reply): Outcome {
  const body = bodyOf(z.object({ status: z.string().toLowerCase(), messages }), reply);
  if (body?.status === 'completed') return { stage: 'sent' };
  if (body?.status !== 'rejected' && body?.status !== 'error') return { stage: 'received' };
  return { stage: 'refused', error: storable(body.messages.join('\n') || body.status) };
}

/** Reads a Retry-After header, which holds either seconds or a date. */
export function pauseAskedFor(retryAfter: string | null): number {
  const header = retryAfter ?? '';
  const ms = /^\d+$/.test(header) ? Number(header) * 1_000 : Date.parse(header) - Date.now();
  return Number.isNaN(ms) ? PAUSE_MS.unstated : Math.min(Math.max(ms, PAUSE_MS.shortest), PAUSE_MS.longest);
}
