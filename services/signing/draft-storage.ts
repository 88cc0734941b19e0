import type { AccountContext } from '@/services/account-context';
import { findNextSigner } from '@/services/packages/package-status';
import type { SigningDraftRecord } from '@/types/signing-draft.type';

import type { SigningTurn } from './signing-access';
import { EMPTY_DRAFT, type SigningDraft } from './signing-draft';

function groupMarks({ marks }: SigningDraft): SigningDraftRecord['marks'] {
  const groupsByPath = new Map<string, SigningDraftRecord['marks'][number]>();
  for (const [fieldName, { mark, method }] of marks) {
    const group = groupsByPath.get(mark.pathData) ?? { mark, method, fieldNames: [] };
    group.fieldNames.push(fieldName);
    groupsByPath.set(mark.pathData, group);
  }
  return [...groupsByPath.values()];
}

/** Ignores another signer's record, and never gives the user's marks to a guest. */
export function restoreSigningDraft(
  record: SigningDraftRecord | undefined,
  { signer, isGuest }: SigningTurn,
): SigningDraft {
  if (record?.signerId !== signer.id) return EMPTY_DRAFT;
  const markEntries = record.marks.flatMap(({ fieldNames, ...appliedMark }) =>
    fieldNames.map((fieldName) => [fieldName, appliedMark] as const),
  );
  return { values: new Map(record.values), marks: new Map(isGuest ? [] : markEntries) };
}

/** Never stores a guest's marks. Does nothing once the package is deleted or the turn is over. */
export function saveSigningDraft(
  { packageMutex, stores }: Pick<AccountContext, 'packageMutex' | 'stores'>,
  packageId: string,
  { signer, isGuest }: SigningTurn,
  draft: SigningDraft,
): Promise<void> {
  return packageMutex.runExclusive(packageId, async () => {
    const record = stores.packages.findRecord(packageId);
    if (!record || findNextSigner(record)?.id !== signer.id) return;
    await stores.signingDrafts.saveRecord({
      id: packageId,
      signerId: signer.id,
      values: [...draft.values],
      marks: isGuest ? [] : groupMarks(draft),
    });
  });
}
