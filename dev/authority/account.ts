import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { COMPLETED, type Direction, judge, type Verdict } from './rules';

/**
 * What happens to one submitted record. `limit`, `refuse` and `expire` turn it away; `drop`, `crash` and
 * `stall` store it and then lose the reply, answer 502, or never answer.
 */
const mishap = z.enum(['none', 'limit', 'refuse', 'expire', 'drop', 'crash', 'stall']);

/** What a test can tell the stand-in about an account. */
export const instructions = z
  .object({
    password: z.string(),
    /** One for each of the next records. */
    mishaps: z.array(mishap),
    /** While true, every status call says "processing". */
    undecided: z.boolean(),
    /** Null expires the current token. */
    token: z.null(),
  })
  .partial();
export type Instructions = z.infer<typeof instructions>;

const VERDICT_DELAY_MS = 50;

interface Transaction extends Verdict {
  direction: Direction;
  record: { reason?: string; reference_number?: string };
  receivedAt: number;
}

/** One pharmacy at the stand-in. Like the real authority it deletes nothing, and keeps a repeat as a second record. */
export class StandInAccount {
  password = '';
  mishaps: z.infer<typeof mishap>[] = [];
  undecided = false;
  token: string | null = null;
  private signIns = 0;
  private hasOpening = false;
  private readonly transactions = new Map<string, Transaction>();
  private readonly strict: boolean;

  constructor(strict: boolean) {
    this.strict = strict;
  }

  signIn(password: string) {
    this.signIns++;
    if (password !== this.password) return undefined;
    this.token = randomUUID();
    return this.token;
  }

  receive(direction: Direction, record: Transaction['record']) {
    const verdict = this.strict ? judge(direction, record, this.hasOpening) : COMPLETED;
    if (verdict.status === 'Invalid') return { messages: verdict.messages };
    const transaction_id = randomUUID();
    this.transactions.set(transaction_id, { ...verdict, direction, record, receivedAt: Date.now() });
    this.hasOpening ||= verdict === COMPLETED && record.reason === 'opening-balance';
    return { transaction_id };
  }

  statusOf(direction: Direction, id: string) {
    const transaction = this.transactions.get(id);
    if (transaction?.direction !== direction) return undefined;
    if (Date.now() < transaction.receivedAt + VERDICT_DELAY_MS) return { status: 'accepted', messages: [] };
    if (this.undecided) return { status: 'Processing', messages: [] };
    return { status: transaction.status, messages: transaction.messages };
  }

  /** Everything received, in order of arrival. */
  log() {
    return { signIns: this.signIns, transactions: [...this.transactions.values()] };
  }
}
