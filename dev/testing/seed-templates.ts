import type { AccountContext } from '@/services/account-context';
import { saveTemplate } from '@/services/templates/save-template';
import type { TemplateRecord } from '@/types/template.type';

import { APPROVER, seedOwnPackage } from './seed-library';
import { SECURITY_MANAGER } from './seed-signing';

/** Stores a package that the user signed first, and a template with three roles that was saved from it. */
export async function seedTemplate(account: AccountContext, title: string): Promise<TemplateRecord> {
  const packageId = await seedOwnPackage(account, {
    signers: ['me', APPROVER, SECURITY_MANAGER],
    signatures: [{}],
  });
  return saveTemplate(account, packageId, {
    title,
    roleNames: ['Requester', 'Supervisor', 'Security manager'],
  });
}
