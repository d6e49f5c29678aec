import type { AuthorityClient } from './client.ts';
import { awaited, claim, progress, reopen, type Scope, settle, type Settlement } from './steps.ts';
import { inTurn, type Reporter } from './turn.ts';
import { authorityRefusals } from '../contracts/authority.ts';
import { call } from '../contracts/call.ts';
import { refusedAs } from '../contracts/refusal.ts';

// A hosted function gets 150 s and 2 s of CPU. Nothing new starts once either of these is spent.
const BATCH_MS = 8_000;
const BATCH_REQUESTS = 400;

const LARGEST_GROUP = 48;
const PROMPT_GROUP_MS = 1_000;
const STATUS_CALLS_AT_ONCE = 8;
const FIRST_POLL_MS = 100;
// Each unknown outcome costs the user a look-up, so an export doesn't push on through an outage.
const MOST_UNKNOWN_IN_A_ROW = 3;

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** As much of an export as fits in one call of the function. */
export class ExportBatch {
  readonly #reporter: Reporter;
  readonly #scope: Scope;
  readonly #endsAt = Date.now() + BATCH_MS;
  #retryDue: boolean;
  #claimSize = 1;
  #requests = 0;
  #submitted = 0;
  #verdicts = 0;
  #unknownInARow = 0;
  #finished = false;

  constructor(reporter: Reporter, request: { retry: boolean }) {
    this.#reporter = reporter;
    this.#scope = { ...request, pharmacy_id: reporter.pharmacy_id };
    this.#retryDue = request.retry;
  }

  async run() {
    const wait_ms = await this.#workBetweenPauses();
    return {
      ...(await call(this.#reporter.database, progress, this.#scope)),
      submitted: this.#submitted,
      more: wait_ms > 0 || (this.#steps() > 0 && !this.#finished),
      wait_ms,
    };
  }

  /** How far this batch has moved records along. Unknown outcomes that it ends on are no progress. */
  #steps() {
    return this.#submitted - this.#unknownInARow + this.#verdicts;
  }

  #hasRoom(afterMs = 0) {
    return Date.now() + afterMs < this.#endsAt && this.#requests < BATCH_REQUESTS;
  }

  /** Sits out a rate limit or another export's turn. Returns the wait that didn't fit in this batch, if any. */
  async #workBetweenPauses(): Promise<number> {
    try {
      await inTurn(this.#reporter, { work: (authority) => this.#work(authority) });
      return 0;
    } catch (error) {
      const pause = refusedAs(error, authorityRefusals, 'authority_busy');
      if (pause && this.#hasRoom(pause.wait_ms))
        return sleep(pause.wait_ms).then(() => this.#workBetweenPauses());
      // Later batches don't retry, so a retry that never got its turn must not pass for begun.
      if (!pause || this.#retryDue) throw error;
      return pause.wait_ms;
    }
  }

  async #work(authority: AuthorityClient) {
    if (this.#retryDue) await call(this.#reporter.database, reopen, this.#scope);
    this.#retryDue = false;

    // One round always runs, so that an authority whose first read used up the batch still gets somewhere.
    let pollMs = 0;
    do {
      await sleep(pollMs);
      const stepsBefore = this.#steps();
      if (!(await this.#submitGroup(authority))) this.#finished = !(await this.#askAboutGroup(authority));
      pollMs = this.#steps() > stepsBefore ? 0 : pollMs * 2 || FIRST_POLL_MS;
    } while (!this.#finished && this.#hasRoom(pollMs));
  }

  /** Sends the next records one after another, which keeps them in time order. False when none can go. */
  async #submitGroup(authority: AuthorityClient) {
    const { records } = await call(this.#reporter.database, claim, { ...this.#scope, most: this.#claimSize });
    if (records.length === 0) return false;

    const startedAt = Date.now();
    const isPrompt = () => Date.now() - startedAt < PROMPT_GROUP_MS;
    const outcomes = records.map(({ id, attempt }): Settlement => ({ id, attempt, stage: 'waiting' }));
    try {
      for (const [place, { id, attempt, kind, payload }] of records.entries()) {
        this.#requests++;
        const outcome = await authority.submit(kind, payload);
        outcomes[place] = { id, attempt, ...outcome };
        this.#submitted++;
        this.#unknownInARow = outcome.stage === 'unknown' ? this.#unknownInARow + 1 : 0;
        if (this.#unknownInARow === MOST_UNKNOWN_IN_A_ROW) this.#finished = true;
        if (this.#finished || !isPrompt()) break;
      }
    } finally {
      await this.#settle(outcomes);
    }
    // If the function dies, every claim it holds becomes unknown, so it claims only about a second's work.
    this.#claimSize = isPrompt() ? Math.min(this.#claimSize * 2, LARGEST_GROUP) : 1;
    return true;
  }

  /** Asks for the verdicts on some received records. False when there are none. */
  async #askAboutGroup(authority: AuthorityClient) {
    const { records } = await call(this.#reporter.database, awaited, { ...this.#scope, most: LARGEST_GROUP });
    if (records.length === 0) return false;

    const outcomes: Settlement[] = [];
    let failure: PromiseRejectedResult | undefined;
    do {
      const calls = records.splice(0, STATUS_CALLS_AT_ONCE).map(async ({ kind, ...record }) => {
        this.#requests++;
        outcomes.push({ ...record, ...(await authority.verdict(kind, record.transaction_id)) });
      });
      failure = (await Promise.allSettled(calls)).find((result) => result.status === 'rejected');
    } while (records.length > 0 && !failure && this.#hasRoom());

    await this.#settle(outcomes);
    this.#verdicts += outcomes.filter(({ stage }) => stage !== 'received').length;
    if (failure) throw failure.reason;
    return true;
  }

  #settle(outcomes: Settlement[]) {
    return call(this.#reporter.database, settle, { ...this.#scope, outcomes });
  }
}
