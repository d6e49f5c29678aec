import { randomBytes } from 'node:crypto';

import { cipherFor } from './cipher';

const newKey = () => randomBytes(32).toString('base64');

test('what is sealed opens only with its key and for its pharmacy, and never looks the same twice', async () => {
  const key = newKey();
  const cipher = await cipherFor(key, 'ours');
  const sealed = await cipher.seal('mật khẩu');

  expect(await cipher.open(sealed)).toBe('mật khẩu');
  expect(await cipher.seal('mật khẩu')).not.toBe(sealed);
  for (const other of [await cipherFor(key, 'theirs'), await cipherFor(newKey(), 'ours')]) {
    await expect(other.open(sealed)).rejects.toMatchObject({ name: 'OperationError' });
  }
});
