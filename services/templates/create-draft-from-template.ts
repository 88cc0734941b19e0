import { withOpenFile } from '@/services/files/account-files';
import { ImportError } from '@/services/import/import-error';
import { createSignerRecord } from '@/services/packages/draft-layout';
import { createDraftFromSource, restoreDraftFields } from '@/services/packages/duplicate-package';
import type { PackageDependencies } from '@/services/packages/package-content';
import type { Person } from '@/services/prepare/signer-editing';
import type { PackageRecord } from '@/types/package.type';
import type { TemplateRecord } from '@/types/template.type';

import { getTemplateFilePath } from './template-storage';

export interface TemplateDraftRequest {
  title: string;
  /** One for each role, in signing order. */
  people: Person[];
}

export async function createDraftFromTemplate(
  context: PackageDependencies,
  template: TemplateRecord,
  { title, people }: TemplateDraftRequest,
): Promise<PackageRecord> {
  const path = getTemplateFilePath(context, template.id);
  if (!context.fileSystem.hasFile(path))
    throw new ImportError('templateFileMissing', `No file exists at path ${path}`);

  const signers = template.roles.map(({ id }, roleIndex) => {
    const person = people[roleIndex];
    if (!person) throw new RangeError(`people has no entry at index ${roleIndex}`);
    return createSignerRecord(id, person, roleIndex + 1);
  });
  return withOpenFile(context.fileSystem, path, (source) =>
    createDraftFromSource(context, source, title, (formFields) => ({
      signers,
      fields: restoreDraftFields(template.fields, formFields),
    })),
  );
}
