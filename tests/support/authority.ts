import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { authorityConnect, setAuthorityStart } from '@contracts/authority';
import { postGoodsIn } from '@contracts/goods';

import { givenOwner, givenProduct, inDays, sql, uniqueWord } from './given';
import { receiptOf } from './goods';
import { createStandIn } from '../../dev/authority/server';
import { exportToStandIn, requireStandIn, tellStandIn } from '../../dev/authority/standIn';
import { asOperator, local, signedOut } from '../../dev/localSupabase';
import { connect } from '../../ops/connect';
import {
  connectHandler,
  endpointHandler,
  exportHandler,
} from '../../supabase/functions/_shared/authority/handlers';

export const REG_NO = '893100000126';

/** Wide enough that a test running at midnight still finds its records. */
export const theseDays = () => ({ from: inDays(-1), to: inDays(1) });

export const exportNow = (member, request = theseDays()) => exportToStandIn(member, request);

export const givenMedicine = (owner, fields = {}) =>
  givenProduct(owner, { reg_no: REG_NO, lots: [{ qty: 100 }], ...fields });

export const receive = (member, product, line = {}, head = {}) =>
  member.send(postGoodsIn, receiptOf([{ product_id: product.id, ...line }], head));

export const startFrom = (owner, starts_at, opening_already_sent = false) =>
  owner.send(setAuthorityStart, { starts_at, opening_already_sent });

export const recordsOf = (owner) =>
  sql`select * from authority_records where pharmacy_id = ${owner.pharmacy.id} order by at, id`;

export const recordOf = async (document) =>
  (await sql`select * from authority_records where source_id = ${document.id} order by at`)[0];

/** A strict account at the stand-in: its `login`, a way to `tell` it things, and the records it has accepted. */
export async function givenAuthorityAccount() {
  const login = { username: uniqueWord(), password: `mật khẩu+${uniqueWord()}` };
  const tell = (orders) => tellStandIn(login.username, orders);
  await tell({ password: login.password });
  const held = async () =>
    (await tell()).transactions.filter(({ status }) => status === 'Completed').map(({ record }) => record);
  const timesHeld = async ({ number }) =>
    (await held()).filter(({ reference_number }) => reference_number === number).length;
  return { login, tell, held, timesHeld };
}

export async function connectToAuthority(owner) {
  const authority = await givenAuthorityAccount();
  await requireStandIn(owner);
  await owner.send(authorityConnect, { login: authority.login });
  return authority;
}

/** An `owner` connected to a strict `authority`, with 100 of a `product` in stock since before the start. */
export async function givenReporter(productFields) {
  const owner = await givenOwner();
  return {
    owner,
    product: await givenMedicine(owner, productFields),
    authority: await connectToAuthority(owner),
  };
}

/** The same, once the opening balance is sent. */
export async function givenOpenedReporter() {
  const reporter = await givenReporter();
  await exportNow(reporter.owner);
  return reporter;
}

/** Runs `work` with the address of a stand-in that serves nobody without an account. */
export async function withStrictStandIn(work) {
  const server = createStandIn({ lenient: false }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    return await work(`http://127.0.0.1:${server.address().port}`);
  } finally {
    server.close().closeAllConnections();
  }
}

/** The authority functions in this process, for settings other than the local ones. Takes a `Request`. */
function createAuthorityHandler(settings) {
  const dependencies = {
    publicDatabase: signedOut().client,
    secretDatabase: asOperator().client,
    deployment: settings && { key: randomBytes(32).toString('base64'), timeoutMs: 10_000, ...settings },
  };
  const handlers = { connect: connectHandler, endpoint: endpointHandler, export: exportHandler };
  return (request) => handlers[request.url.split('authority_')[1]](dependencies)(request);
}

/** `member`, with the authority functions answered by `createAuthorityHandler(settings)`. */
export async function deployedWith(member, settings) {
  const functions = createAuthorityHandler(settings);
  const connection = connect(local().url, local().publishableKey, (url, init) =>
    String(url).includes('/functions/v1/authority_') ? functions(new Request(url, init)) : fetch(url, init),
  );
  await connection.client.auth.signInWithPassword(member);
  return connection;
}

/** The same for a browser's page. */
export async function deployOnPage(page, settings) {
  const functions = createAuthorityHandler(settings);
  await page.route('**/functions/v1/authority_*', async (route) => {
    const sent = route.request();
    const reply = await functions(
      new Request(sent.url(), { method: 'POST', headers: sent.headers(), body: sent.postData() }),
    );
    await route.fulfill({
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      body: await reply.text(),
    });
  });
  await page.reload();
}
