import { createScriptedExchange } from '@/dev/testing/scripted-exchange';

import type { PinPolicy } from './piv-objects';
import { verifyPin } from './piv-pin';

const pinPolicy: PinPolicy = { pinKind: 'applicationPin', supportsVci: false, requiresPairingCode: false };

it('reads the retry counter, without resending the PIN, after a rejection that omits it', async () => {
  const { channel, requests } = createScriptedExchange(['6300', '63c2']);

  const verification = verifyPin({ channel, pinPolicy, transportKind: 'wired' }, '999999');

  await expect(verification).rejects.toMatchObject({ code: 'pinIncorrect', details: { retryCount: 2 } });
  expect(requests).toEqual(['0020008008393939393939ffff', '00200080']);
});
