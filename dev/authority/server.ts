import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { instructions, StandInAccount } from './account';
import { type Direction, UNITS } from './rules';

export const STAND_IN_LOGIN = { username: 'nhathuoc-demo', password: 'senkho-demo' };

const LARGEST_PAGE = 10;
const TRANSACTION_ROUTE = /^\/transactions\/(stock-in|stock-out)(?:\/([^/]+)\/status)?$/;

function answer(response: ServerResponse, status: number, body: unknown, headers = {}) {
  response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));
}

const unauthorized = (response: ServerResponse) => answer(response, 401, { message: 'Chưa xác thực' });

function unitPage(query: URLSearchParams) {
  const size = Math.min(Number(query.get('page_size')), LARGEST_PAGE);
  const start = (Number(query.get('page')) - 1) * size;
  return { data: UNITS.slice(start, start + size), total: UNITS.length };
}

function submit(account: StandInAccount, direction: Direction, body: string, response: ServerResponse) {
  const mishap = account.mishaps.shift();
  if (mishap === 'limit')
    return answer(response, 429, { message: 'Quá nhiều yêu cầu' }, { 'retry-after': '1' });
  if (mishap === 'refuse') return answer(response, 422, { message: 'Cơ sở đang tạm ngừng liên thông' });
  if (mishap === 'expire') {
    account.token = null;
    return unauthorized(response);
  }
  const receipt = account.receive(direction, JSON.parse(body));
  if (mishap === 'drop') response.destroy();
  else if (mishap === 'crash') response.writeHead(502).end('Bad Gateway');
  else if (mishap !== 'stall') answer(response, receipt.transaction_id ? 200 : 400, receipt);
}

/**
 * A test double of the national drug database. Accounts opened with `PUT /stand-in/accounts?username=` are always
 * strict. A `lenient` server also takes any record from a caller with no account, or with `STAND_IN_LOGIN`.
 */
export function createStandIn({ lenient }: { lenient: boolean }) {
  const anyone = lenient ? Object.assign(new StandInAccount(false), STAND_IN_LOGIN) : undefined;
  const accounts = new Map<string | null, StandInAccount>(anyone && [[anyone.username, anyone]]);

  function instruct(username: string | null, body: string) {
    const account = accounts.get(username) ?? new StandInAccount(true);
    accounts.set(username, Object.assign(account, instructions.parse(JSON.parse(body))));
    return account.log();
  }

  function signIn(form: URLSearchParams, response: ServerResponse) {
    const password = Buffer.from(form.get('password') ?? '', 'base64').toString();
    const access_token = accounts.get(form.get('username'))?.signIn(password);
    if (!access_token) return unauthorized(response);
    answer(response, 200, { access_token, token_type: 'Bearer', expires_in: 3_600 });
  }

  const callerOf = ({ headers: { authorization } }: IncomingMessage) =>
    authorization
      ? [...accounts.values()].find(({ token }) => token && authorization === `Bearer ${token}`)
      : anyone;

  async function route(request: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://stand-in');
    const call = `${request.method} ${pathname}`;
    const body = await text(request);
    if (call === 'PUT /stand-in/accounts')
      return answer(response, 200, instruct(searchParams.get('username'), body));
    if (call === 'POST /auth/login') return signIn(new URLSearchParams(body), response);

    const account = callerOf(request);
    if (!account) return unauthorized(response);
    if (call === 'GET /master/units') return answer(response, 200, unitPage(searchParams));

    const [, direction, id] = (TRANSACTION_ROUTE.exec(pathname) ?? []) as [string?, Direction?, string?];
    if (direction && !id && request.method === 'POST') return submit(account, direction, body, response);
    const status = direction && id && account.statusOf(direction, id);
    answer(response, status ? 200 : 404, status ?? { message: 'Không tìm thấy' });
  }

  return createServer((request, response) => {
    route(request, response).catch(({ message }: Error) => answer(response, 400, { message }));
  });
}
