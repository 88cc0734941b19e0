import { MAX_PAGE_COUNT } from '@/core/package/limits';
import { createTestAccount } from '@/dev/testing/test-account';

import { movePhotoPage, pickPhotoPages, rotatePhotoPage } from './photo-pages';

const photo = { uri: 'file:///photo.jpg', width: 600, height: 800 };

it('adds photos only up to the page limit', async () => {
  const account = await createTestAccount();
  account.photoLibrary.result = { status: 'picked', photos: Array.from({ length: 150 }, () => photo) };

  await pickPhotoPages(account);
  await pickPhotoPages(account);

  expect(account.stores.photoSelection.getState().pages).toHaveLength(MAX_PAGE_COUNT);
});

it('is upright again after the fourth quarter turn', () => {
  expect(rotatePhotoPage([{ id: 'a', photo, rotationDegrees: 270 }], 'a')).toMatchObject([
    { rotationDegrees: 0 },
  ]);
});

it.each([
  ['a', 2, ['b', 'c', 'a']],
  ['c', 0, ['c', 'a', 'b']],
  ['b', 1, ['a', 'b', 'c']],
])('moves page %s to index %d', (pageId, targetIndex, expectedIds) => {
  const pages = ['a', 'b', 'c'].map((id) => ({ id, photo, rotationDegrees: 0 }));

  expect(movePhotoPage(pages, pageId, targetIndex).map(({ id }) => id)).toEqual(expectedIds);
});
