import { nodeCrypto } from '@/dev/fakes/node-crypto';

import { decryptPrivateKey, encryptPrivateKey } from './key-encryption';

const PRIVATE_KEY = Uint8Array.of(1, 2, 3);

it('decrypts with the same password in another Unicode normalization form', async () => {
  const encryptedKey = await encryptPrivateKey(nodeCrypto, PRIVATE_KEY, 'mật khẩu'.normalize('NFD'));

  expect(await decryptPrivateKey(nodeCrypto, encryptedKey, 'mật khẩu'.normalize('NFC'))).toEqual(PRIVATE_KEY);
});

it('uses a new salt and nonce for each key', async () => {
  const first = await encryptPrivateKey(nodeCrypto, PRIVATE_KEY, 'password');
  const second = await encryptPrivateKey(nodeCrypto, PRIVATE_KEY, 'password');

  expect(second.salt).not.toBe(first.salt);
  expect(second.nonce).not.toBe(first.nonce);
});
