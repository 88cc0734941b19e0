import type { AccountContext } from '@/services/account-context';
import { canTakeSignature } from '@/services/prepare/document-restrictions';
import type { ImportResult } from '@/types/import.type';

export type DisplayOutcome = ImportResult['outcome'] | 'readOnly';

/** Distinguishes the new drafts that cannot be prepared. */
export function getDisplayOutcome(
  { stores }: Pick<AccountContext, 'stores'>,
  { packageId, outcome }: ImportResult,
): DisplayOutcome {
  if (outcome !== 'draftCreated') return outcome;
  if (stores.packages.findRecord(packageId)?.isModified) return 'modified';
  const content = stores.packageContents.findRecord(packageId);
  return content && !canTakeSignature(content) ? 'readOnly' : outcome;
}

export function needsPreparing(context: Pick<AccountContext, 'stores'>, result: ImportResult): boolean {
  const record = context.stores.packages.findRecord(result.packageId);
  return record?.isPrepared === false && getDisplayOutcome(context, result) === 'draftCreated';
}
