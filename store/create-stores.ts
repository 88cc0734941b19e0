import { createStore } from 'zustand/vanilla';

import { billingRecordSchema } from '@/types/billing.type';
import { identityRecordSchema } from '@/types/identity.type';
import type { ImportItem } from '@/types/import.type';
import { outboxItemSchema } from '@/types/outbox.type';
import { packageContentSchema } from '@/types/package-content.type';
import { packageRecordSchema } from '@/types/package.type';
import type { PhotoPage } from '@/types/photo.type';
import { EMPTY_APPEARANCE, signatureAppearanceSchema } from '@/types/signature-appearance.type';
import { signingDraftRecordSchema } from '@/types/signing-draft.type';
import type { KeyValueStore } from '@/types/storage.type';
import { templateRecordSchema } from '@/types/template.type';
import { trustedCertificateRecordSchema } from '@/types/trusted-certificate.type';
import { DEFAULT_USER_SETTINGS, userSettingsSchema } from '@/types/user-settings.type';
import { verificationRefreshSchema } from '@/types/verification-refresh.type';

import { createRecordCollection } from './record-collection';
import { createSingletonRecord } from './singleton-record';

export function getUserKeyPrefix(userId: string): string {
  return `users/${userId}/`;
}

/** Creates the stores of one account. */
export function createStores(keyValueStore: KeyValueStore, userId: string) {
  const prefix = getUserKeyPrefix(userId);
  return {
    appearance: createSingletonRecord(
      keyValueStore,
      `${prefix}appearance`,
      signatureAppearanceSchema,
      EMPTY_APPEARANCE,
    ),
    billing: createSingletonRecord(keyValueStore, `${prefix}billing`, billingRecordSchema, {
      lastCheck: null,
    }),
    identities: createRecordCollection(keyValueStore, `${prefix}identities/`, identityRecordSchema),
    /** The files imported since the app started, the newest batch first. It is not persisted. */
    importQueue: createStore<{ items: readonly ImportItem[] }>(() => ({ items: [] })),
    outboxItems: createRecordCollection(keyValueStore, `${prefix}outbox-items/`, outboxItemSchema),
    packageContents: createRecordCollection(
      keyValueStore,
      `${prefix}package-contents/`,
      packageContentSchema,
      { replacesUnreadableRecords: true },
    ),
    packages: createRecordCollection(keyValueStore, `${prefix}packages/`, packageRecordSchema),
    /** The photos that are being arranged into a document. It is not persisted: their URIs expire with the app. */
    photoSelection: createStore<{ pages: readonly PhotoPage[] }>(() => ({ pages: [] })),
    settings: createSingletonRecord(
      keyValueStore,
      `${prefix}settings`,
      userSettingsSchema,
      DEFAULT_USER_SETTINGS,
    ),
    signingDrafts: createRecordCollection(
      keyValueStore,
      `${prefix}signing-drafts/`,
      signingDraftRecordSchema,
      { replacesUnreadableRecords: true },
    ),
    templates: createRecordCollection(keyValueStore, `${prefix}templates/`, templateRecordSchema),
    trustedCertificates: createRecordCollection(
      keyValueStore,
      `${prefix}trusted-certificates/`,
      trustedCertificateRecordSchema,
    ),
    /** From 0 to 1, for the Outbox item that is being sent. It is not persisted. */
    uploadProgress: createStore<number>(() => 0),
    verificationRefresh: createSingletonRecord(
      keyValueStore,
      `${prefix}verification-refresh`,
      verificationRefreshSchema,
      { pendingTrustChangeId: null },
    ),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** Loads what the first screen needs. The other collections load one record at a time. */
export async function loadStores(stores: Stores, onUnreadable: (error: unknown) => void): Promise<void> {
  await Promise.all([
    stores.appearance.loadValue(onUnreadable),
    stores.billing.loadValue(onUnreadable),
    stores.identities.loadAllRecords(),
    stores.outboxItems.loadAllRecords(),
    stores.packages.loadAllRecords(),
    stores.settings.loadValue(onUnreadable),
    stores.trustedCertificates.loadAllRecords(),
    stores.verificationRefresh.loadValue(onUnreadable),
  ]);
}
