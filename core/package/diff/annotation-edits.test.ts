import { listModificationKinds } from '@/dev/testing/pdf-edits';
import {
  appendRawRevision,
  formatPage,
  formatStream,
  ONE_PAGE_OBJECTS,
  type RawObjects,
} from '@/dev/testing/raw-pdf';
import { buildSignedForm } from '@/dev/testing/signed-form';

const LINK = '<< /Subtype /Link /Rect [0 0 99 99] /A 22 0 R /AP << /N 23 0 R >> >>';

/** The second page has one link, whose appearance is a dangling reference. */
const LINKED_PAGE_OBJECTS = {
  2: ONE_PAGE_OBJECTS[2].replace('[3 0 R] /Count 1', '[3 0 R 20 0 R] /Count 2'),
  20: formatPage('/Annots [21 0 R]'),
  21: LINK,
  22: '<< /S /URI /URI (https://example.gov) >>',
};

async function listKindsAfter(revisions: RawObjects[]) {
  const signedBytes = await buildSignedForm(LINKED_PAGE_OBJECTS);
  return listModificationKinds(
    revisions.reduce((bytes, objects) => appendRawRevision(bytes, objects), signedBytes),
  );
}

describe('annotations that are not fields', () => {
  it('accepts one that is rewritten unchanged', async () => {
    expect(await listKindsAfter([{}, { 21: LINK }, {}])).toEqual([]);
  });

  it.each<[string, RawObjects[]]>([
    ['a changed link target', [{}, { 22: '<< /S /URI /URI (https://example.com) >>' }]],
    ['a dangling appearance that gains a target', [{}, { 23: formatStream('0 0 99 99 re f') }]],
    ['a freed annotation', [{}, { 21: null }]],
    ['a list that is replaced with its only element', [{ 20: formatPage('/Annots 21 0 R') }]],
    [
      'a target that is first renumbered and then changed',
      [{}, { 21: LINK.replace('22 0 R', '24 0 R'), 24: LINKED_PAGE_OBJECTS[22] }, { 24: '<< /S /URI >>' }],
    ],
  ])('detects %s', async (_description, revisions) => {
    expect(await listKindsAfter(revisions)).toEqual(['annotationChanged']);
  });
});
