import { approveSupplier, myAccount } from '@contracts/account';
import { updatePharmacy } from '@contracts/settings';

import { signIn, signUp } from '../../dev/accounts';
import { asOperator, signedOut } from '../../dev/localSupabase';
import { button, expect, field, fillIn, sheet, tab, test, text } from '../support/browser';
import { counterOn, goOffline, goOnline, salesOf } from '../support/counter';
import {
  givenOwner,
  givenProduct,
  givenSupplier,
  givenStaff,
  newLogin,
  sql,
  uniqueWord,
} from '../support/given';
import { mailedCode } from '../support/mail';

async function submitMailedCode(page, email) {
  await expect(text(page, `We sent a code to ${email}.`)).toBeVisible();
  await field(page, 'Code from the e-mail').fill(await mailedCode(email));
  await button(page, 'Continue').click();
}

async function verifyEmail(page, email) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send me a code').click();
  await submitMailedCode(page, email);
}

async function requestDataDeletion(page) {
  await button(page, 'Request data deletion').click();
  await expect(text(page, 'What stays')).toBeVisible();
  await button(page, 'Request data deletion').click();
  await button(sheet(page), 'Delete my data').click();
}

test('Acceptance 1: New pharmacy', async ({ open }) => {
  const { email, password } = newLogin();
  const page = await open(null);
  await button(page, 'No account yet? Sign up').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await fillIn(page, { 'E-mail': email, Password: password });
  await button(page, 'Create account').click();

  await button(page, 'Create pharmacy').click();
  await fillIn(page, {
    'Your name': 'Lan',
    'Pharmacy name': 'Nhà thuốc Mới',
    'Licence number': 'GP-1',
    'Ward or district': 'Vỹ Dạ',
  });
  await field(page, 'Province or city').selectOption('Huế');
  await button(page, 'Create pharmacy').click();

  await expect(button(page, /^Today's revenue 0\s₫/)).toBeVisible();
  await expect(button(page, 'Warnings', { exact: true })).toBeVisible();
  await expect(text(page, '0 open online orders')).toBeVisible();
  await expect(text(page, 'First steps')).toBeVisible();
  await tab(page, 'Stock').click();
  await expect(text(page, 'Add your first product or receive goods.')).toBeVisible();
});

test('Acceptance 12: Data deletion', async ({ open }) => {
  const staff = await givenStaff(await givenOwner());
  const page = await open(staff, '/more');
  await requestDataDeletion(page);

  await expect(text(page, 'Your request is open')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect([...(await sql`select status from deletion_requests where user_id = ${staff.profile.id}`)]).toEqual([
    { status: 'open' },
  ]);
});

test('a user without a profile can request data deletion', async ({ open }) => {
  const page = await open(await signUp(newLogin()));
  await requestDataDeletion(page);
  await expect(text(page, 'Your request is open')).toBeVisible();
});

test('data deletion waits until queued sales have synced', async ({ open }) => {
  const owner = await givenOwner();
  const product = await givenProduct(owner, { lots: [{ qty: 5 }] });
  const page = await open(owner, '/sell');
  const counter = counterOn(page);
  await counter.add(product.name);
  await goOffline(page);
  await counter.pay();
  await expect(counter.receipt).toContainText('Queued');

  await tab(page, 'More').click();
  await button(page, 'Request data deletion').click();
  await expect(text(page, 'Waiting for your queued work')).toBeVisible();
  await goOnline(page);
  await expect(button(page, 'Request data deletion')).toBeEnabled({ timeout: 30_000 });
  expect(await salesOf(owner)).toHaveLength(1);
});

test("sign-in shows the service's refusal text", async ({ open }) => {
  const page = await open(null);
  await fillIn(page, { 'E-mail': newLogin().email, Password: 'not the password' });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(
    'The e-mail or the password is wrong. (Invalid login credentials)',
  );
});

test('sign-in can be retried after a network failure', async ({ open }) => {
  const { email, password } = await givenOwner();
  const page = await open(null);
  await fillIn(page, { 'E-mail': email, Password: password });
  await page.route('**/auth/v1/token*', (route) => route.abort(), { times: 1 });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');

  await field(page, 'Password').press('Enter');
  await expect(text(page, 'Nhà thuốc Hoa Sen')).toBeVisible();
});

test('the typed e-mail address is carried over to password recovery', async ({ open }) => {
  const page = await open(null);
  await field(page, 'E-mail').fill('lan+quay@senkho.test');
  await button(page, 'Forgot your password?').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('lan+quay@senkho.test');
});

test('the language can be switched at sign-in', async ({ open }) => {
  const page = await open(null);
  await button(page, 'Tiếng Việt').click();
  await expect(field(page, 'Mật khẩu')).toBeVisible();
});

test('switching the language at sign-in keeps the typed password', async ({ open }) => {
  const page = await open(null);
  await field(page, 'Password').fill('typed-text');
  await button(page, 'Tiếng Việt').click();
  await expect(field(page, 'Mật khẩu')).toHaveValue('typed-text');
});

test('switching the language at sign-in keeps the code step', async ({ open }) => {
  const page = await open(null);
  await tab(page, 'Code by e-mail').click();
  await field(page, 'E-mail').fill(newLogin().email);
  await button(page, 'Send me a code').click();
  await field(page, 'Code from the e-mail').fill('123');
  await button(page, 'Tiếng Việt').click();
  await expect(page.getByRole('textbox', { name: /^Mã/ })).toHaveValue('123');
});

test('sign-up asks for the mailed code when the project confirms addresses', async ({ open }) => {
  const { email, password } = newLogin();
  const page = await open(null, '/sign-up');
  // The local project has confirmation off. With it on, the service mails a code and returns no session.
  await page.route('**/auth/v1/signup', async (route) => {
    const response = await route.fetch();
    await signedOut().client.auth.signInWithOtp({ email });
    await route.fulfill({ response, json: (await response.json()).user });
  });
  await fillIn(page, { 'E-mail': email, Password: password });
  await button(page, 'Create account').click();

  await submitMailedCode(page, email);
  await expect(button(page, 'Create pharmacy')).toBeVisible();
});

test('a one-time code signs in', async ({ open }) => {
  const { email } = await givenOwner();
  const page = await open(null);
  await tab(page, 'Code by e-mail').click();
  await verifyEmail(page, email);
  await expect(text(page, 'Nhà thuốc Hoa Sen')).toBeVisible();
});

test('a forgotten password is replaced through a code', async ({ open }) => {
  const { email } = await givenOwner();
  const page = await open(null, '/forgot-password');
  await verifyEmail(page, email);
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save password').click();

  await expect(text(page, 'Nhà thuốc Hoa Sen')).toBeVisible();
  await expect(signIn({ email, password: 'a new password' })).resolves.toMatchObject({ email });
});

test("staff join with the code on the owner's screen, and lose access when deactivated", async ({ open }) => {
  const owner = await open(await givenOwner(), '/staff');
  const staff = await open(await signUp(newLogin()));
  await button(staff, 'Join by invite code').click();
  await fillIn(staff, {
    'Your name': 'Bùi Ngọc Ánh',
    'Invite code': await text(owner, /^\w{4}-\w{4}-\w{4}$/).innerText(),
  });
  await button(staff, 'Join pharmacy').click();
  await expect(text(staff, 'Nhà thuốc Hoa Sen')).toBeVisible();
  await staff.goto('/staff');
  await expect(staff).toHaveURL('/home');

  await owner.reload();
  await button(owner, 'Bùi Ngọc Ánh').click();
  await button(sheet(owner), 'Deactivate').click();
  await expect(text(owner, 'Deactivated', { exact: true })).toBeVisible();
  await staff.reload();
  await expect(text(staff, 'Your access to your pharmacy has ended')).toBeVisible();
});

test('a new supplier waits until the operator approves', async ({ open }) => {
  const name = `Dược ${uniqueWord()}`;
  const page = await open(await signUp(newLogin()));
  await button(page, 'Register supplier').click();
  await fillIn(page, { 'Your name': 'Khoa', 'Company name': name, 'Tax code': '12345' });
  await button(page, 'Register supplier').click();
  await expect(page.getByRole('alert')).toContainText('A tax code has 10 digits');

  await field(page, 'Tax code').fill('0312345678-001');
  await button(page, 'Register supplier').click();
  await expect(text(page, 'Waiting for approval')).toBeVisible();

  const [{ id }] = await sql`select id from suppliers where name = ${name}`;
  await asOperator().send(approveSupplier, { supplier_id: id });
  await button(page, 'Check again').click();
  await expect(tab(page, 'Catalog')).toBeVisible();
});

test('settings and language survive a reload, and signing out leaves no data behind', async ({ open }) => {
  const page = await open(await givenOwner(), '/more', {
    permissions: ['geolocation'],
    geolocation: { latitude: 16.4637, longitude: 107.5909 },
  });
  await button(page, 'Pharmacy settings').click();
  await field(page, 'Days of warning before expiry').fill('45');
  await button(page, 'Use current location').click();
  await expect(text(page, '16.46370, 107.59090')).toBeVisible();
  await button(page, 'Save').click();
  await tab(page, 'Tiếng Việt').click();
  await expect(tab(page, 'Bán hàng')).toBeVisible();

  await page.reload();
  await button(page, 'Cài đặt nhà thuốc').click();
  await expect(field(page, 'Số ngày báo trước khi hết hạn')).toHaveValue('45');
  await button(page, 'Quay lại').click();
  await button(page, 'Đăng xuất').click();
  await expect(button(page, 'Đăng nhập')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Hoa Sen|access_token/);
});

test('saving settings keeps a field that was changed on another device', async ({ open }) => {
  const owner = await givenOwner();
  const page = await open(owner, '/more');
  await button(page, 'Pharmacy settings').click();
  await field(page, 'Pharmacy name').fill('Nhà thuốc Sen Hồng');
  await owner.send(updatePharmacy, { expiry_window_days: 30 });
  await button(page, 'Save').click();

  await expect(page).toHaveURL('/more');
  const { pharmacy } = await owner.send(myAccount, {});
  expect(pharmacy).toMatchObject({ name: 'Nhà thuốc Sen Hồng', expiry_window_days: 30 });
});

test("a supplier's unsaved company details survive a restart", async ({ open }) => {
  const page = await open(await givenSupplier(), '/supplier/company');
  await field(page, 'Delivery days').fill('5');
  await page.reload();
  await expect(field(page, 'Delivery days')).toHaveValue('5');
});

test('an unfinished pharmacy form survives a restart', async ({ open }) => {
  const page = await open(await signUp(newLogin()), '/welcome/pharmacy');
  await field(page, 'Pharmacy name').fill('Nhà thuốc Mới');
  await page.reload();
  await expect(field(page, 'Pharmacy name')).toHaveValue('Nhà thuốc Mới');
});

test('a password changed in More works for sign-in', async ({ open }) => {
  const owner = await givenOwner();
  const page = await open(owner, '/more');
  await button(page, 'Change password').click();
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save password').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(signIn({ email: owner.email, password: 'a new password' })).resolves.toBeDefined();
});

test('an owner promotes a staff member to owner', async ({ open }) => {
  const owner = await givenOwner();
  const { profile } = await givenStaff(owner);
  const page = await open(owner, '/staff');
  await button(page, profile.name).click();
  await button(sheet(page), 'Make an owner').click();
  await expect(button(page, profile.name)).toContainText('Owner');
});
