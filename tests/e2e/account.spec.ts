import { approveSupplier } from '@contracts/account';

import { signIn, signUp } from '../../dev/accounts';
import { asOperator } from '../../dev/localSupabase';
import { button, expect, field, fillIn, sheet, tab, test, text } from '../support/browser';
import { givenOwner, givenStaff, newLogin, sql, uniqueWord } from '../support/given';
import { mailedCode } from '../support/mail';

async function enterMailedCode(page, email) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send me a code').click();
  await expect(text(page, `We sent a code to ${email}.`)).toBeVisible();
  await field(page, 'Code from the e-mail').fill(await mailedCode(email));
  await button(page, 'Continue').click();
}

test('acceptance 1: new pharmacy', async ({ open }) => {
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
  await expect(text(page, 'First steps')).toBeVisible();
  await tab(page, 'Stock').click();
  await expect(text(page, 'Add your first product or receive goods.')).toBeVisible();
});

test('acceptance 12: data deletion', async ({ open }) => {
  const staff = await givenStaff(await givenOwner());
  const page = await open(staff, '/more');
  await button(page, 'Request data deletion').click();
  await expect(text(page, 'What stays')).toBeVisible();
  await button(page, 'Request data deletion').click();
  await button(sheet(page), 'Delete my data').click();

  await expect(text(page, 'Your request is open')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect([...(await sql`select status from deletion_requests where user_id = ${staff.profile.id}`)]).toEqual([
    { status: 'open' },
  ]);
});

test("sign-in shows the service's refusal, offers a retry when unreachable, then lets her in", async ({
  open,
}) => {
  const { email, password } = await givenOwner();
  const page = await open(null);
  await fillIn(page, { 'E-mail': email, Password: 'not the password' });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Invalid login credentials');

  await field(page, 'Password').fill(password);
  await page.route('**/auth/v1/token*', (route) => route.abort(), { times: 1 });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');

  await field(page, 'Password').press('Enter');
  await expect(text(page, 'Nhà thuốc Hoa Sen')).toBeVisible();
});

test('a one-time code signs in', async ({ open }) => {
  const { email } = await givenOwner();
  const page = await open(null);
  await tab(page, 'Code by e-mail').click();
  await enterMailedCode(page, email);
  await expect(text(page, 'Nhà thuốc Hoa Sen')).toBeVisible();
});

test('a forgotten password is replaced through a code', async ({ open }) => {
  const { email } = await givenOwner();
  const page = await open(null, '/forgot-password');
  await enterMailedCode(page, email);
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
  await button(page, 'Use where I am now').click();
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
