import { MAX_FILE_SIZE_BYTES } from '@/core/package/limits';
import { createJpegStub } from '@/dev/testing/jpeg-stub';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';
import type { PhotoPage } from '@/types/photo.type';

import { importPhotos, type PhotoImportRequest } from './import-photos';

let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount();
});

function createPage(bytes = createJpegStub(600, 800)): PhotoPage {
  const { uri } = account.fileSystem.registerExternalFile('photo.jpg', bytes);
  return { id: uri, photo: { uri, width: 600, height: 800 }, rotationDegrees: 0 };
}

function importPages(pages: PhotoPage[], overrides: Partial<PhotoImportRequest> = {}) {
  const { signal } = new AbortController();
  return importPhotos(account, {
    pages,
    paperSize: 'letter',
    title: 'Receipts',
    signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

it('requests each photo rotated, at 150 dpi for the paper size', async () => {
  const renderJpeg = jest.spyOn(account.photoLibrary, 'renderJpeg');
  const page = { ...createPage(), rotationDegrees: 90 };

  await importPages([page], { paperSize: 'a4' });

  expect(renderJpeg).toHaveBeenCalledWith(page.photo, {
    rotationDegrees: 90,
    maxLongSidePixels: 1754,
    maxShortSidePixels: 1240,
  });
});

it('reports progress after each photo', async () => {
  const onProgress = jest.fn();

  await importPages([createPage(), createPage()], { onProgress });

  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

it('names the page whose photo cannot be read', async () => {
  const missingPage = { ...createPage(), photo: { uri: 'file:///app-private/missing', width: 1, height: 1 } };

  await expect(importPages([createPage(), missingPage])).rejects.toMatchObject({
    code: 'photoUnreadable',
    details: { pageNumber: 2 },
  });
});

it('says how many photos fit within the size limit', async () => {
  const page = createPage(new Uint8Array(MAX_FILE_SIZE_BYTES * 0.4));

  await expect(importPages([page, page, page, page])).rejects.toMatchObject({
    code: 'photosTooLarge',
    details: { photoCount: 2 },
  });
});

it('stores nothing when it is aborted', async () => {
  const abortController = new AbortController();

  await importPages([createPage(), createPage()], {
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  });

  expect(account.stores.packages.listRecords()).toEqual([]);
});
