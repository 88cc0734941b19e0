import type { AccountContext } from '@/services/account-context';
import { deleteUnreferencedFiles, getAccountDirectory } from '@/services/files/account-files';
import type { TemplateRecord } from '@/types/template.type';

type StorageDependencies = Pick<AccountContext, 'fileSystem' | 'getUser' | 'stores'>;

export function getTemplateFilePath(context: Pick<AccountContext, 'getUser'>, templateId: string): string {
  return `${getAccountDirectory(context, 'templates')}/${templateId}.pdf`;
}

export function renameTemplate(
  { stores }: Pick<AccountContext, 'stores'>,
  templateId: string,
  title: string,
): Promise<TemplateRecord> {
  return stores.templates.updateRecord(templateId, (template) => ({ ...template, title }));
}

/** Deleting the record is the commit point. Packages that were started from the template have their own files. */
export async function deleteTemplate(context: StorageDependencies, templateId: string): Promise<void> {
  await context.stores.templates.deleteRecord(templateId);
  await context.fileSystem.deletePath(getTemplateFilePath(context, templateId));
}

/** Removes the files that an interrupted save or deletion left without a record. */
export async function reconcileTemplates(context: StorageDependencies): Promise<void> {
  const templateIds = await context.stores.templates.listStoredIds();
  const referencedPaths = templateIds.map((templateId) => getTemplateFilePath(context, templateId));
  await deleteUnreferencedFiles(context, 'templates', referencedPaths);
}
