import { capture, say, test } from './capture';
import { signUp } from '../../dev/accounts';
import { button } from '../support/browser';
import { givenOwner, givenSupplier, newLogin } from '../support/given';

test('signing in and choosing a path', async ({ open }) => {
  await capture(await open(null), 'account-sign-in');
  const page = await open(await signUp(newLogin()));
  await capture(page, 'account-welcome');
  await button(page, say('Create pharmacy')).click();
  await button(page, say('Create pharmacy'), { exact: true }).click();
  await capture(page, 'account-create-pharmacy');
  await capture(await open(await givenSupplier({ approved: false })), 'account-awaiting-approval');
});

test('more', async ({ open, demo }) => {
  await capture(await open(demo.owner), 'home');
  const page = await open(await givenOwner(), '/more');
  await button(page, say('Change password')).click();
  await button(page, say('Close'), { exact: true }).click();
  await button(page, say('Change password')).click();
  await button(page, say('Save password')).click();
  await capture(page, 'account-password');
});
