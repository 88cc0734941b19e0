import { useState } from 'react';

import type { SoftwareCredential } from '@/core/pki/software-key';
import { openPkcs12File, pickPkcs12File, type Pkcs12File } from '@/services/identities/pkcs12-file';
import { saveSoftwareIdentity } from '@/services/identities/software-identity';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIdentityAddedHandler } from './use-identity-added-handler';

type ImportStep =
  | { name: 'fileSelection' }
  | { name: 'filePassword'; file: Pkcs12File }
  | { name: 'newPassword'; credential: SoftwareCredential };

export function usePkcs12Import() {
  const context = useAccountContext();
  const handleIdentityAdded = useIdentityAddedHandler();
  const [step, setStep] = useState<ImportStep>({ name: 'fileSelection' });

  const fileSelection = useAsyncAction(
    async () => {
      setStep({ name: 'fileSelection' });
      const file = await pickPkcs12File(context);
      setStep(file ? { name: 'filePassword', file } : step);
    },
    { errorDisplay: 'inline' },
  );

  async function saveCredential(credential: SoftwareCredential, password: string) {
    await saveSoftwareIdentity(context, { type: 'caIssued', credential, password });
    handleIdentityAdded();
  }

  async function submitFilePassword(file: Pkcs12File, password: string) {
    const credential = await openPkcs12File(context, file, password);
    // An empty password would leave the stored key unprotected.
    if (password === '') setStep({ name: 'newPassword', credential });
    else await saveCredential(credential, password);
  }

  return { step, fileSelection, submitFilePassword, saveCredential };
}
