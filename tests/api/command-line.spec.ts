import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { myAccount } from '@contracts/account';
import { listOnlineOrders } from '@contracts/onlineOrders';
import { requestDeletion } from '@contracts/settings';

import { givenOwner, givenProduct, givenStaff, givenSupplier, sql, uniqueWord } from '../support/given';
import { runOperator, runScript } from '../support/scripts';

function writeArticle(slug, markdown) {
  const path = test.info().outputPath(`${slug}.md`);
  writeFileSync(path, markdown);
  return path;
}

async function insertArticle() {
  const slug = uniqueWord();
  await sql`insert into news_items ${sql({ slug, title: 'Thu hồi', body: 'Lô A' })}`;
  return slug;
}

const readArticles = async (slug) => [
  ...(await sql`select title, body from news_items where slug = ${slug}`),
];

test('suppliers list prints a supplier that awaits approval', async () => {
  const { supplier } = await givenSupplier({ approved: false });
  expect(await runOperator('suppliers', 'list')).toMatch(
    new RegExp(`${supplier.id}.*${supplier.name}.*false`),
  );
});

for (const [command, approved] of [
  ['approve', true],
  ['suspend', false],
]) {
  test(`suppliers ${command} sets approved to ${approved}`, async () => {
    const representative = await givenSupplier({ approved: !approved });
    await runOperator('suppliers', command, representative.supplier.id);
    expect(await representative.send(myAccount, {})).toMatchObject({ supplier: { approved } });
  });
}

test('news publish updates the article with the same file name', async () => {
  const slug = uniqueWord();
  await runOperator('news', 'publish', writeArticle(slug, '# Thu hồi\n\nLô A'));
  await runOperator('news', 'publish', writeArticle(slug, '# Thu hồi thuốc\n\nLô B'));

  expect(await readArticles(slug)).toEqual([{ title: 'Thu hồi thuốc', body: 'Lô B' }]);
  await sql`delete from news_items where slug = ${slug}`;
});

test('news list prints an article', async () => {
  const slug = await insertArticle();
  expect(await runOperator('news', 'list')).toContain(slug);
  await sql`delete from news_items where slug = ${slug}`;
});

test('news withdraw deletes an article', async () => {
  const slug = await insertArticle();
  await runOperator('news', 'withdraw', slug);
  expect(await readArticles(slug)).toEqual([]);
});

test('news publish rejects a file without a title', async () => {
  const path = writeArticle(uniqueWord(), 'Lô A');
  await expect(runOperator('news', 'publish', path)).rejects.toThrow('needs a "# Title" line');
});

test('deletions list prints an open request', async () => {
  const staff = await givenStaff(await givenOwner());
  const { id } = await staff.send(requestDeletion, {});
  expect(await runOperator('deletions', 'list')).toContain(id);
});

test("deletions complete deletes the requester's profile", async () => {
  const staff = await givenStaff(await givenOwner());
  const { id } = await staff.send(requestDeletion, {});

  await runOperator('deletions', 'complete', id);
  expect(await sql`select id from profiles where id = ${staff.profile.id}`).toHaveLength(0);
  await sql`delete from deletion_requests where id = ${id}`;
});

test('an unknown id fails with the refusal code', async () => {
  await expect(runOperator('deletions', 'complete', randomUUID())).rejects.toThrow('refused: not_found');
});

test('sendOnlineOrder creates an order for the product with that barcode', async () => {
  const owner = await givenOwner();
  const { barcode, name } = await givenProduct(owner, { barcode: '8931234567897', lots: [{ qty: 5 }] });
  await runScript('dev/sendOnlineOrder.ts', owner.email, barcode, '2');

  const { rows } = await owner.send(listOnlineOrders, { open: true });
  expect(rows).toMatchObject([{ status: 'new', items: [{ name, qty: 2, available: 5 }] }]);
});
