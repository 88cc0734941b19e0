import { PDFHexString, PDFRef, PDFString } from 'pdf-lib';

import { buildEncryptedPdf } from '@/dev/testing/encrypted-pdf';
import { openBytes, replaceLastText } from '@/dev/testing/raw-pdf';

import { decryptObject, encryptObject } from './object-encryption';

function openEncrypted(fixtureName: Parameters<typeof buildEncryptedPdf>[0]) {
  const { security, ...file } = openBytes(buildEncryptedPdf(fixtureName));
  if (!security) throw new Error(`fixture ${fixtureName} is not encrypted`);
  return { security, ...file };
}

describe.each(['rc4With40Bits', 'rc4With128Bits', 'aes128FillOnly', 'aes256'] as const)(
  '%s',
  (fixtureName) => {
    it('decrypts a string that qpdf encrypted', () => {
      const { latestRevision } = openEncrypted(fixtureName);

      expect(latestRevision.getText(latestRevision.catalog, 'Lang')).toBe('en-US');
    });

    it('decrypts what it encrypts', () => {
      const { security, context } = openEncrypted(fixtureName);
      const object = context.obj({ Kids: [{ V: PDFString.of('secret') }] });

      const encryptedObject = encryptObject(security, PDFRef.of(20), object);

      expect(encryptedObject.toString()).not.toContain('secret');
      expect(decryptObject(security, PDFRef.of(20), encryptedObject).toString()).toBe(object.toString());
    });
  },
);

describe('the standard security handler', () => {
  it('leaves the /Contents of a signature unencrypted', () => {
    const { security, context } = openEncrypted('aes256');
    const signature = context.obj({ ByteRange: [0, 1, 2, 3], Contents: PDFHexString.of('ABCD') });

    expect(encryptObject(security, PDFRef.of(20), signature).toString()).toContain('<ABCD>');
  });

  it.each([
    ['aes256', { canFillForms: true, canAddFields: true }],
    ['aes128FillOnly', { canFillForms: true, canAddFields: false }],
    ['aes128ReadOnly', { canFillForms: false, canAddFields: false }],
  ] as const)('reads the permissions of %s', (fixtureName, expectedPermissions) => {
    expect(openEncrypted(fixtureName).security.permissions).toMatchObject(expectedPermissions);
  });

  it.each([
    ['a user password', '/U <e2', '/U <00'],
    ['another security handler', '/Standard', '/PubSecXX'],
  ])('refuses a file with %s', (_description, searchText, replacement) => {
    const bytes = replaceLastText(buildEncryptedPdf('rc4With128Bits'), searchText, replacement);

    expect(() => openBytes(bytes)).toThrow('does not open with the empty user password');
  });
});
