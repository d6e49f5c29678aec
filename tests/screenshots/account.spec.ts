import { capture, say, test } from './capture';
import { signUp } from '../../dev/accounts';
import { button, field, fillIn, tab } from '../support/browser';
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
  await capture(leaver, 'account-delete-confirm');
  await button(leaver, say('Delete my data')).click();
  await capture(leaver, 'account-delete-requested');
});

test('a refused sign-in and password recovery', async ({ open }) => {
  const { email } = await signUp(newLogin());
  const page = await open(null);
  await fillIn(page, { [say('E-mail')]: email, [say('Password')]: 'not the password' });
  await button(page, say('Sign in')).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'account-sign-in-refused');
  await button(page, say('Forgot your password?')).click();
  await capture(page, 'account-forgot-password');
  await button(page, say('Send me a code')).click();
  await field(page, say('Code from the e-mail')).waitFor();
  await capture(page, 'account-enter-code');
});

test('More as staff', async ({ open, demo }) => {
  const page = await open(demo.staff, '/more');
  await capture(page, 'account-more-staff');
  await button(page, say('Change password')).click();
  await capture(page, 'account-change-password');
});

test('More screens without a server', async ({ open, demo }) => {
  const page = await open(demo.owner, '/more');
  await page.route('**/rpc/pharmacy_team', (route) => route.abort());
  await button(page, say('Invite code and roles')).click();
  await button(page, say('Try again')).waitFor();
  await capture(page, 'account-staff-error');

  await page.goto('/profile');
  await field(page, say('Phone (optional)')).fill('0900 000 001');
  await page.context().setOffline(true);
  await button(page, say('Save')).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'account-profile-offline');
});
