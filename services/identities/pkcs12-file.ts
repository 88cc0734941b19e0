import { parsePkcs12Envelope, readPkcs12 } from '@/core/pki/pkcs12';
import type { SoftwareCredential } from '@/core/pki/software-key';
import type { AccountContext } from '@/services/account-context';
import { type CertificateFileContext, readCertificateFile } from '@/services/files/read-certificate-file';

export interface Pkcs12File {
  name: string;
  bytes: Uint8Array;
}

/** Returns null when the user cancels. A file of another type is refused before its password is asked for. */
export async function pickPkcs12File(
  context: CertificateFileContext & Pick<AccountContext, 'documentPicker'>,
): Promise<Pkcs12File | null> {
  const [file] = await context.documentPicker.pickFiles({ allowsMultiple: false });
  if (!file) return null;
  const bytes = await readCertificateFile(context, file);
  parsePkcs12Envelope(bytes);
  return { name: file.name, bytes };
}

/** Returns the file's credential if it can sign now. `saveSoftwareIdentity` stores it. */
export function openPkcs12File(
  { clock, crypto }: Pick<AccountContext, 'clock' | 'crypto'>,
  file: Pkcs12File,
  password: string,
): Promise<SoftwareCredential> {
  return readPkcs12(crypto, file.bytes, password, clock.getCurrentTime());
}
