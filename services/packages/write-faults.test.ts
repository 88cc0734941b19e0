import { createMemoryDeviceStorage, takeStorageSnapshot } from '@/dev/fakes/device-storage';
import { createLeaveRequest } from '@/dev/samples/leave-request';
import {
  createSigningRequest,
  readPackageBytes,
  receiveBytes,
  signAsNextSigner,
  storeDraft,
} from '@/dev/testing/stored-packages';
import { createTestAccount, restartTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { injectWriteFault, type WriteFault } from '@/dev/testing/write-faults';
import type { AccountContext } from '@/services/account-context';
import { saveTemplate } from '@/services/templates/save-template';
import { deleteTemplate } from '@/services/templates/template-storage';
import { createStores, loadStores } from '@/store/create-stores';

import { deletePackage } from './delete-package';
import { importFile } from './import-document';
import { loadPackageContent } from './package-content';
import { verifyPackage } from './refresh-verification';
import { signPackage } from './sign-package';

const TEMPLATE_REQUEST = { title: 'Access request', roleNames: ['Requester'] };

type Operation = (context: AccountContext, account: TestAccount) => Promise<unknown>;

function createImportOperation(bytes: Uint8Array): Operation {
  return (context, account) =>
    importFile(context, account.fileSystem.registerExternalFile('form.pdf', bytes));
}

/** Each puts `account` into the state before an operation, and returns the operation. */
const OPERATION_SETUPS: Record<string, (account: TestAccount) => Promise<Operation>> = {
  import: async () => createImportOperation(await createLeaveRequest()),
  async sign(account) {
    const request = await createSigningRequest(account, await storeDraft(account));
    return (context) => signPackage(context, request);
  },
  async receive(account) {
    const { id } = await signAsNextSigner(account, await storeDraft(account, ['Alex Kim', 'Sam Lee']));
    const recipient = await createTestAccount();
    const { packageId } = await receiveBytes(recipient, readPackageBytes(account, id));
    await signAsNextSigner(recipient, packageId);
    return createImportOperation(readPackageBytes(recipient, packageId));
  },
  async delete(account) {
    const packageId = await storeDraft(account);
    return (context) => deletePackage(context, packageId);
  },
  async saveTemplate(account) {
    const packageId = await storeDraft(account);
    return (context) => saveTemplate(context, packageId, TEMPLATE_REQUEST);
  },
  async deleteTemplate(account) {
    const { id } = await saveTemplate(account, await storeDraft(account), TEMPLATE_REQUEST);
    return (context) => deleteTemplate(context, id);
  },
};

/** Summarizes everything that is stored, without the ids and times that differ between runs. */
async function summarizeStorage(account: TestAccount): Promise<string> {
  const packages = [];
  for (const { id, status, signers } of account.stores.packages.listRecords()) {
    const { fields } = await loadPackageContent(account, id);
    const { signatures, modifications } = await verifyPackage(account, id);
    packages.push({
      status,
      signerStates: signers.map(({ state }) => state),
      fields: fields.map(({ name, isNew, isLocked }) => ({ name, isNew, isLocked })),
      signatureCount: signatures.length,
      modifications,
    });
  }
  const { files, records } = account.storage;
  return JSON.stringify({ packages, fileCount: files.entries.size, recordCount: records.entries.size });
}

/** Runs `operation` on a copy of the device, restarts it, and returns what is stored. */
async function runWithFault(
  initialAccount: TestAccount,
  operation: Operation,
  fault: WriteFault,
  faultIndex: number,
) {
  const storage = createMemoryDeviceStorage(takeStorageSnapshot(initialAccount.storage));
  const account = await createTestAccount({ user: initialAccount.getUser(), storage });
  const { adapters, getWriteCount } = injectWriteFault(account, fault, faultIndex);
  const stores = createStores(adapters.keyValueStore, account.getUser().id);
  await loadStores(stores, jest.fn());
  const [{ status }] = await Promise.allSettled([operation({ ...account, ...adapters, stores }, account)]);
  return {
    status,
    writeCount: getWriteCount(),
    summary: await summarizeStorage(await restartTestAccount(account)),
  };
}

describe.each(Object.entries(OPERATION_SETUPS))('%s', (_name, setUpOperation) => {
  async function runWithFaultAtEveryWrite(fault: WriteFault) {
    const account = await createTestAccount();
    const operation = await setUpOperation(account);
    const { summary: newSummary, writeCount } = await runWithFault(account, operation, fault, Infinity);
    const runs = await Promise.all(
      Array.from({ length: writeCount + 1 }, (_, faultIndex) =>
        runWithFault(account, operation, fault, faultIndex),
      ),
    );
    return { oldSummary: await summarizeStorage(account), newSummary, runs };
  }

  it('leaves the old or the new state after a crash at any write', async () => {
    const { oldSummary, newSummary, runs } = await runWithFaultAtEveryWrite('crash');

    expect(new Set(runs.map(({ summary }) => summary))).toEqual(new Set([oldSummary, newSummary]));
  });

  it('leaves the state that it reported when the disk fills at any write', async () => {
    const { oldSummary, newSummary, runs } = await runWithFaultAtEveryWrite('fullDisk');

    expect(runs.map(({ summary }) => summary)).toEqual(
      runs.map(({ status }) => (status === 'fulfilled' ? newSummary : oldSummary)),
    );
  });
});
