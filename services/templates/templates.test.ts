import { createLeaveRequest } from '@/dev/samples/leave-request';
import { buildForm } from '@/dev/testing/filled-form';
import {
  addSigners,
  createSigningRequest,
  readPackageBytes,
  receiveBytes,
  signAsNextSigner,
  storeDraft,
} from '@/dev/testing/stored-packages';
import {
  createTestAccount,
  createTestUser,
  restartTestAccount,
  type TestAccount,
} from '@/dev/testing/test-account';
import { deletePackage } from '@/services/packages/delete-package';
import { saveDraftLayout } from '@/services/packages/draft-layout';
import { requestMoreSignatures } from '@/services/packages/duplicate-package';
import { finalizeLayout } from '@/services/packages/finalize-layout';
import { loadPackageContent } from '@/services/packages/package-content';
import { signPackage } from '@/services/packages/sign-package';
import type { TemplateRecord } from '@/types/template.type';

import { createDraftFromTemplate } from './create-draft-from-template';
import { saveTemplate } from './save-template';
import { deleteTemplate, getTemplateFilePath } from './template-storage';

const TEMPLATE_REQUEST = { title: 'Leave request', roleNames: ['Employee'] };
const DRAFT_REQUEST = {
  title: 'Leave in March',
  people: [{ name: 'Jo Park', email: 'jo.park@example.gov' }],
};

let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount();
});

async function storeForm(bytes: Uint8Array): Promise<string> {
  const { packageId } = await receiveBytes(account, bytes);
  await addSigners(account, packageId, ['Sam Lee']);
  return packageId;
}

describe('a template saved from a signed package', () => {
  let packageId: string;
  let template: TemplateRecord;

  beforeEach(async () => {
    packageId = await storeForm(await createLeaveRequest());
    await signPackage(account, {
      ...(await createSigningRequest(account, packageId)),
      values: { name: 'Lee, Samuel' },
    });
    template = await saveTemplate(account, packageId, TEMPLATE_REQUEST);
  });

  it('holds only the document as it was imported', async () => {
    const { fileSystem } = account;

    expect(fileSystem.readUri(fileSystem.getUri(getTemplateFilePath(account, template.id)))).toEqual(
      await createLeaveRequest(),
    );
  });

  it('records no name, address or value of the signer', () => {
    expect(JSON.stringify(template)).not.toMatch(/Sam Lee|sam\.lee|Lee, Samuel/);
  });

  it('starts a draft that the person in the role can sign', async () => {
    const draft = await createDraftFromTemplate(account, template, DRAFT_REQUEST);

    expect(await signAsNextSigner(account, draft.id)).toMatchObject({
      title: 'Leave in March',
      status: 'completed',
      signers: [{ name: 'Jo Park' }],
    });
  });

  it('outlives its package and a restart', async () => {
    await deletePackage(account, packageId);

    const draft = await createDraftFromTemplate(await restartTestAccount(account), template, DRAFT_REQUEST);

    expect(draft.status).toBe('draft');
  });

  it('can be deleted without affecting the drafts started from it', async () => {
    const draft = await createDraftFromTemplate(account, template, DRAFT_REQUEST);

    await deleteTemplate(account, template.id);

    expect(readPackageBytes(account, draft.id)).toEqual(await createLeaveRequest());
  });

  it('reports a missing file', async () => {
    await account.fileSystem.deletePath(getTemplateFilePath(account, template.id));

    await expect(createDraftFromTemplate(account, template, DRAFT_REQUEST)).rejects.toMatchObject({
      code: 'templateFileMissing',
    });
  });
});

it('leaves out the values that the sender entered in Prepare', async () => {
  const packageId = await storeForm(await createLeaveRequest());
  const { fields } = await loadPackageContent(account, packageId);
  await saveDraftLayout(account, packageId, {
    signers: account.stores.packages.getRecord(packageId).signers,
    fields: fields.map((field) =>
      field.name === 'name' ? { ...field, value: 'Lee, Samuel', isValueEdited: true } : field,
    ),
  });

  expect(JSON.stringify(await saveTemplate(account, packageId, TEMPLATE_REQUEST))).not.toContain(
    'Lee, Samuel',
  );
});

it('marks the role that the user had', async () => {
  const packageId = await storeDraft(account, ['Sam Lee', account.getUser().displayName]);

  const { roles } = await saveTemplate(account, packageId, {
    title: 'Access',
    roleNames: ['Requester', 'Supervisor'],
  });

  expect(roles).toMatchObject([
    { name: 'Requester', isUser: false },
    { name: 'Supervisor', isUser: true },
  ]);
});

it('refuses a document that was signed before it was prepared', async () => {
  const { id } = await signAsNextSigner(account, await storeDraft(account));
  const draft = await requestMoreSignatures(account, id);

  await expect(saveTemplate(account, draft.id, TEMPLATE_REQUEST)).rejects.toMatchObject({
    code: 'templateSourceSigned',
  });
});

it('refuses a document that another user imported already filled in', async () => {
  const packageId = await storeForm(buildForm(['/FT /Tx /T (name) /V (Lee, Samuel)']));
  await finalizeLayout(account, packageId);
  const recipient = await createTestAccount({ user: createTestUser('Jo Park') });
  const received = await receiveBytes(recipient, readPackageBytes(account, packageId));

  await expect(saveTemplate(recipient, received.packageId, TEMPLATE_REQUEST)).rejects.toMatchObject({
    code: 'templateSourceFilled',
  });
});
