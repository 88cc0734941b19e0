import { MAX_TITLE_LENGTH } from '@/core/package/manifest.schema';
import { canTakeSignature } from '@/services/prepare/document-restrictions';
import type { FieldRecord } from '@/types/package-content.type';
import type { PackageRecord } from '@/types/package.type';

import { commitVersion, type StagedFile } from './commit-version';
import { createSignerRecord, type DraftLayout } from './draft-layout';
import { indexContent } from './index-content';
import { createInitialMetadata, type PackageMetadata } from './index-record';
import type { PackageDependencies } from './package-content';
import { createEvent } from './package-events';

/** Returns a new draft's layout, given the form's own fields. */
export type LayoutFactory = (formFields: FieldRecord[]) => DraftLayout;

/** Stores `stagedFile` as a new draft. By default the user is its only signer. */
export function createDraft(
  context: PackageDependencies,
  stagedFile: StagedFile,
  title: string,
  createLayout?: LayoutFactory,
): Promise<PackageRecord> {
  const { inspection } = stagedFile;
  const { displayName, email } = context.getUser();
  const initialMetadata = { ...createInitialMetadata(context), isPrepared: false };
  const content = indexContent(initialMetadata, inspection);
  const { signers, fields } = createLayout?.(content.fields) ?? {
    signers: [createSignerRecord(context.generateId(), { name: displayName, email }, 1)],
    fields: content.fields,
  };
  const metadata: PackageMetadata = {
    ...initialMetadata,
    manifestId: context.generateId(),
    title: title.slice(0, MAX_TITLE_LENGTH),
    origin: 'imported',
    ownerName: displayName,
    ownerEmail: email,
    originalHash: inspection.fileHash,
    originalByteCount: inspection.fileSize,
    isViewOnly: !canTakeSignature(content),
    copyKind: null,
    sharedFileHash: null,
    signers,
    events: [createEvent(context, { kind: 'imported' })],
  };
  return commitVersion(context, stagedFile, metadata, { ...content, fields });
}
