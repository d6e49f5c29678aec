import { capture, say, test } from './capture';
import { signUp } from '../../dev/accounts';
import { button, tab } from '../support/browser';
import { givenOwner, givenSupplier, newLogin } from '../support/given';

test('signing in and choosing a path', async ({ open }) => {
  const visitor = await open(null);
  await capture(visitor, 'account-sign-in');
  await tab(visitor, say('Code by e-mail')).click();
  await capture(visitor, 'account-sign-in-code');
  await capture(await open(null, '/sign-up'), 'account-sign-up');

  const page = await open(await signUp(newLogin()));
  await capture(page, 'account-welcome');
  for (const path of ['join', 'supplier', 'pharmacy']) {
    await page.goto(`/welcome/${path}`);
    await capture(page, `account-welcome-${path}`);
  }
  await button(page, say('Create pharmacy')).click();
  await capture(page, 'account-welcome-errors');
  await capture(
    await open(await givenSupplier({ name: 'Dược An Lành', approved: false })),
    'account-awaiting',
  );
});

test('more', async ({ open, demo }) => {
  const page = await open(demo.owner);
  for (const path of ['more', 'profile', 'pharmacy-settings', 'delete-data', 'nowhere', 'staff']) {
    await page.goto(`/${path}`);
    await capture(page, `account-${path}`);
  }
  await button(page, 'Nguyễn Minh Anh').click();
  await capture(page, 'account-staff-member');
  await capture(await open(demo.supplier, '/supplier/more'), 'account-more-supplier');
  await capture(await open(demo.supplier, '/supplier/company'), 'account-company');

  const leaver = await open(await givenOwner(), '/delete-data');
  await button(leaver, say('Request data deletion')).click();
  await button(leaver, say('Delete my data')).click();
  await capture(leaver, 'account-delete-requested');
});
