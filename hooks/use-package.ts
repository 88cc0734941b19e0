import { useCallback } from 'react';

import { type LoadedPackage, loadPackageContent } from '@/services/packages/package-content';
import type { PackageRecord } from '@/types/package.type';

import { useAccountContext } from './use-account-context';
import { useAsyncValue } from './use-async-value';
import { useRecord } from './use-records';

export type PackageState =
  | { status: 'missing' }
  | { status: 'loading'; record: PackageRecord }
  | { status: 'error'; record: PackageRecord; error: unknown; retry: () => void }
  | ({ status: 'ready' } & LoadedPackage);

/** Stays `ready` while a new version of the file is committed, so that the screen keeps its state. */
export function usePackage(packageId: string): PackageState {
  const context = useAccountContext();
  const record = useRecord(context.stores.packages, packageId);
  const content = useRecord(context.stores.packageContents, packageId);
  const fileHash = record?.fileHash;
  const contentLoad = useAsyncValue(
    useCallback(async () => {
      if (fileHash) await loadPackageContent(context, packageId);
    }, [context, packageId, fileHash]),
  );

  if (!record) return { status: 'missing' };
  if (contentLoad.status === 'error') {
    return { status: 'error', record, error: contentLoad.error, retry: contentLoad.retry };
  }
  return content ? { status: 'ready', record, content } : { status: 'loading', record };
}
