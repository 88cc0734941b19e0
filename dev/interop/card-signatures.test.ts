import { CARD_KEY_TYPES } from '@/dev/fakes/card/card-profiles';
import { readPackageBytes, signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount } from '@/dev/testing/test-account';
import { CARD_CONNECTIONS, enrollTestCard } from '@/dev/testing/test-card';

import { getPdfsigVerdicts, PDFSIG_VALID } from './pdf-tools';

describe.each(CARD_CONNECTIONS)('a PDF signed over $connectionName', ({ options }) => {
  it.each(CARD_KEY_TYPES)('is accepted by pdfsig with a %s key', async (keyType) => {
    const account = await createTestAccount();
    const packageId = await storeDraft(account);
    const { createKey } = await enrollTestCard({ ...options, profileChanges: { keyType } });

    await signAsNextSigner(account, packageId, createKey());

    expect(getPdfsigVerdicts(readPackageBytes(account, packageId))).toEqual([PDFSIG_VALID]);
  });
});
