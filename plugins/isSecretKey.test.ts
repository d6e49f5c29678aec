import isSecretKey from './isSecretKey';

const jwt = (role) => `header.${Buffer.from(JSON.stringify({ role })).toString('base64url')}.signature`;

test('tells both forms of the secret key from the publishable one', () => {
  expect(['sb_secret_abc', jwt('service_role')].map(isSecretKey)).toEqual([true, true]);
  expect(['sb_publishable_abc', jwt('anon'), undefined].map(isSecretKey)).toEqual([false, false, false]);
});
