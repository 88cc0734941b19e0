import { createLeaveRequest } from '@/dev/samples/leave-request';
import { createTestAccount } from '@/dev/testing/test-account';
import { type DraftLayout, saveDraftLayout } from '@/services/packages/draft-layout';
import { importBytes } from '@/services/packages/import-document';
import { loadPackageContent } from '@/services/packages/package-content';

import { assignField } from './field-assignment';
import { updateField } from './field-editing';
import { findLayoutProblem } from './layout-problems';
import { addSigner } from './signer-editing';

const EMPLOYEE_ID = '00000000-0000-4000-8000-000000000001';
const SUPERVISOR_ID = '00000000-0000-4000-8000-000000000002';

/** Applies `edit` to a leave request that is ready for an employee and a supervisor. */
async function findProblemAfter(edit: (layout: DraftLayout) => DraftLayout) {
  const account = await createTestAccount();
  const { packageId } = await importBytes(account, { bytes: await createLeaveRequest(), title: 'Leave' });
  let layout: DraftLayout = { signers: [], fields: (await loadPackageContent(account, packageId)).fields };
  layout = addSigner(layout, EMPLOYEE_ID, { name: 'Dana Reyes', email: 'dana@example.gov' });
  layout = addSigner(layout, SUPERVISOR_ID, { name: 'Sam Lee', email: 'sam@example.gov' });
  layout = assignField(layout, 'employeeSignature', EMPLOYEE_ID);
  layout = assignField(layout, 'supervisorSignature', SUPERVISOR_ID);
  await saveDraftLayout(account, packageId, edit(layout));
  return findLayoutProblem(account, packageId);
}

describe('findLayoutProblem', () => {
  it('accepts the assignment that the form suggests', async () => {
    expect(await findProblemAfter((layout) => layout)).toBeNull();
  });

  it('names a signer without a signature field', async () => {
    const problem = await findProblemAfter((layout) => assignField(layout, 'supervisorSignature', null));

    expect(problem).toMatchObject({ kind: 'missingSignature', signers: [{ name: 'Sam Lee' }] });
  });

  it('reports a field that an earlier signature would lock', async () => {
    const problem = await findProblemAfter((layout) => assignField(layout, 'remarks', SUPERVISOR_ID));

    expect(problem).toMatchObject({
      kind: 'orderConflict',
      earlierSigner: { id: EMPLOYEE_ID },
      laterSigner: { id: SUPERVISOR_ID },
      field: { name: 'remarks' },
    });
  });

  it('reports a value of the sender that does not fit', async () => {
    const value = 'far too long '.repeat(40);

    const problem = await findProblemAfter((layout) =>
      updateField(layout, 'firstDay', (field) => ({ ...field, value })),
    );

    expect(problem).toMatchObject({
      kind: 'fieldRefused',
      field: { name: 'firstDay' },
      error: { code: 'textDoesNotFit' },
    });
  });
});
