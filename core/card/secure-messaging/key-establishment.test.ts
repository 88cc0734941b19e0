import { createApduChannel } from '@/core/card/apdu';
import { OBJECT_TAG, readDataObject, selectPivApplication } from '@/core/card/piv-objects';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createTestCard } from '@/dev/testing/test-card';

import { CIPHER_SUITES } from './cipher-suite';
import { establishSecureMessaging } from './key-establishment';

/** Lies in the nonce of a key establishment response, and in the ciphertext of a wrapped response. */
const CORRUPTED_BYTE_INDEX = 10;

async function connectCorruptibleChannel() {
  const processApdu = await createTestCard({ cardProfileName: 'piv' }).card.powerOn('nfc');
  const link = { isCorrupting: false };
  const corruptByte = (byte: number, index: number) =>
    link.isCorrupting && index === CORRUPTED_BYTE_INDEX ? byte ^ 1 : byte;
  const plainChannel = createApduChannel({
    transmitApdu: (command) => Promise.resolve(processApdu(command).map(corruptByte)),
    disconnect: () => Promise.resolve(),
  });
  await selectPivApplication(plainChannel);
  return { link, establishKeys: () => establishSecureMessaging(nodeCrypto, plainChannel, CIPHER_SUITES.cs2) };
}

it('rejects a card whose cryptogram does not match', async () => {
  const { link, establishKeys } = await connectCorruptibleChannel();
  link.isCorrupting = true;

  await expect(establishKeys()).rejects.toMatchObject({ code: 'cardAuthenticationFailed' });
});

it('discards the session keys after a response whose MAC does not match', async () => {
  const { link, establishKeys } = await connectCorruptibleChannel();
  const { channel } = await establishKeys();

  link.isCorrupting = true;
  await expect(readDataObject(channel, OBJECT_TAG.chuid)).rejects.toThrow('The response MAC does not match');

  link.isCorrupting = false;
  await expect(readDataObject(channel, OBJECT_TAG.chuid)).rejects.toThrow('The session keys were discarded');
});
