import { MAX_FILE_SIZE_BYTES } from '@/core/package/limits';
import { createPhotoDocument } from '@/core/pdf/photo-document';
import { createJpegStub } from '@/dev/testing/jpeg-stub';
import { addSigners } from '@/dev/testing/stored-packages';
import { createTestAccount, createTestUser } from '@/dev/testing/test-account';

import { finalizeLayout } from './finalize-layout';
import { importBytes } from './import-document';

describe('a file just below the size limit', () => {
  async function finalizeForSigners(signerNames: string[]) {
    const account = await createTestAccount({ user: createTestUser('Alex Kim') });
    const bytes = await createPhotoDocument(
      [createJpegStub(850, 1100, MAX_FILE_SIZE_BYTES - 10_000)],
      'letter',
    );
    const { packageId } = await importBytes(account, { bytes, title: 'Scan' });
    await addSigners(account, packageId, signerNames);
    return finalizeLayout(account, packageId);
  }

  it('is refused when another signer would receive it above the limit', async () => {
    await expect(finalizeForSigners(['Alex Kim', 'Sam Lee'])).rejects.toMatchObject({
      code: 'signatureSpaceExceeded',
    });
  });

  it('is accepted when only its owner signs', async () => {
    expect(await finalizeForSigners(['Alex Kim'])).toMatchObject({ isPrepared: true });
  });
});
