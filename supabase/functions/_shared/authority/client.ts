import { z } from 'zod';

import { textToBase64 } from './cipher.ts';
import {
  bodyOf,
  describeReply,
  identifier,
  isClearNo,
  outcomeOfStatus,
  outcomeOfSubmission,
  pauseAskedFor,
  type Reply,
} from './replies.ts';
import { authorityLogin, type RecordForm, type RecordKind } from '../contracts/authority.ts';
import { Refusal } from '../contracts/refusal.ts';

const PATHS = { in: '/transactions/stock-in', sale: '/transactions/stock-out' };
const UNITS_PER_PAGE = 50;
const MOST_UNIT_PAGES = 40;

const unitPage = z.object({
  data: z.array(z.object({ id: identifier, name: z.string() })),
  total: z.number(),
});

export const authorityAccount = authorityLogin.extend({ token: z.string().optional() });
type AuthorityAccount = z.infer<typeof authorityAccount>;

export interface Endpoint {
  url: string;
  timeoutMs: number;
}

const unreachable = (reply: Reply) => new Refusal('authority_unreachable', { cause: describeReply(reply) });

/** The national drug database, for one pharmacy. When a method throws a `Refusal`, nothing was stored there. */
export class AuthorityClient {
  readonly #endpoint: Endpoint;
  #account: AuthorityAccount | undefined;
  #renewal: Promise<void> | undefined;

  constructor(endpoint: Endpoint, account: AuthorityAccount | undefined) {
    this.#endpoint = endpoint;
    this.#account = account;
  }

  /** The account with its latest token. */
  get account() {
    return this.#account;
  }

  async signIn() {
    if (!this.#account) throw new Refusal('authority_account_needed');
    const { username, password } = this.#account;
    const body = new URLSearchParams({ username, password: textToBase64(password) });
    const reply = await this.#request('/auth/login', { method: 'POST', body });
    const granted = bodyOf(z.object({ access_token: z.string() }), reply);
    if (!granted) {
      throw isClearNo(reply) && reply.status !== 404
        ? new Refusal('authority_password_refused')
        : unreachable(reply);
    }
    this.#account = { username, password, token: granted.access_token };
  }

  async units() {
    const units: z.infer<typeof unitPage>['data'] = [];
    for (let page = 1; page <= MOST_UNIT_PAGES; page++) {
      const reply = await this.#signedRequest(`/master/units?page=${page}&page_size=${UNITS_PER_PAGE}`);
      if (reply.status === 403 && !this.#account) throw new Refusal('authority_account_needed');
      const listed = bodyOf(unitPage, reply);
      if (!listed) throw unreachable(reply);
      units.push(...listed.data);
      if (listed.data.length === 0 || units.length >= listed.total) break;
    }
    return units;
  }

  async submit(kind: RecordKind, record: RecordForm) {
    // After a dropped connection Deno's fetch silently posts a string body again. It never does that to a Blob.
    const body = new Blob([JSON.stringify(record)], { type: 'application/json' });
    return outcomeOfSubmission(await this.#signedRequest(PATHS[kind], { method: 'POST', body }));
  }

  async verdict(kind: RecordKind, transactionId: string) {
    return outcomeOfStatus(
      await this.#signedRequest(`${PATHS[kind]}/${encodeURIComponent(transactionId)}/status`),
    );
  }

  /** After a 401 it signs in once more and no further, however many requests are under way. */
  async #signedRequest(path: string, init?: RequestInit): Promise<Reply> {
    const attempt = () => {
      const token = this.#account?.token;
      return this.#request(path, { ...init, headers: token ? { authorization: `Bearer ${token}` } : {} });
    };
    const wasRenewed = this.#renewal !== undefined;
    const first = await attempt();
    if (first.status !== 401) return first;
    // The renewed token did work for a while, so the password isn't to blame.
    if (wasRenewed) throw unreachable(first);
    await (this.#renewal ??= this.signIn());
    const second = await attempt();
    if (second.status === 401) throw new Refusal('authority_password_refused');
    return second;
  }

  async #request(path: string, init: RequestInit): Promise<Reply> {
    const { url, timeoutMs } = this.#endpoint;
    // Following a redirect could post a record twice, or hand the password to another host.
    const reply = await fetch(url + path, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    })
      .then(async (response) => ({
        status: response.status,
        text: await response.text(),
        retryAfter: response.headers.get('retry-after'),
      }))
      .catch((error: Error) => ({ status: 0, text: error.message, retryAfter: null }));
    if (reply.status === 429)
      throw new Refusal('authority_busy', { wait_ms: pauseAskedFor(reply.retryAfter) });
    return reply;
  }
}
