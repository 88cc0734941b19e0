import { usePathname, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccountContext } from '@/hooks/use-account-context';
import { type Toast, useToast } from '@/hooks/use-toast';
import { type DisplayOutcome, getDisplayOutcome, needsPreparing } from '@/services/import/import-outcome';
import { findSingleResult } from '@/services/import/import-queue';
import type { ImportItem, ImportResult } from '@/types/import.type';

const TOAST_KINDS: Partial<Record<DisplayOutcome, Toast['kind']>> = {
  received: 'success',
  updated: 'success',
  modified: 'error',
};

export function useImportNavigation() {
  const { t } = useTranslation();
  const context = useAccountContext();
  const pathname = usePathname();
  const router = useRouter();
  const showToast = useToast();

  /** Opens a new draft in Prepare, and anything else in Package Detail. */
  function openPackage(result: ImportResult, method: 'push' | 'replace' = 'push'): void {
    const detailPath = `/packages/${result.packageId}`;
    const path = needsPreparing(context, result) ? `${detailPath}/prepare` : detailPath;
    if (path !== pathname) router[method](path);
  }

  /** Replaces Import, and the step that it led to, with Prepare. */
  function openNewDraft(packageId: string): void {
    router.dismissTo('/import');
    router.replace(`/packages/${packageId}/prepare`);
  }

  /** Like `openPackage`, with a message that says what became of the file. */
  function showResult(result: ImportResult, method: 'push' | 'replace'): void {
    openPackage(result, method);
    const outcome = getDisplayOutcome(context, result);
    if (outcome === 'draftCreated') return;
    showToast({
      kind: TOAST_KINDS[outcome] ?? 'info',
      title: t(`import.outcomes.${outcome}.title`),
      description: t(`import.outcomes.${outcome}.description`),
    });
  }

  /** Reports settled `items` without leaving the current screen. */
  function showSummary(items: readonly ImportItem[]): void {
    const result = findSingleResult(items);
    const failedItems = items.filter(({ state }) => state.status === 'failed');
    const hasFailure = failedItems.length > 0;
    const reportedItems = hasFailure ? failedItems : items;
    showToast({
      kind: hasFailure ? 'error' : 'info',
      title: t(hasFailure ? 'import.summary.failed' : 'import.summary.imported', {
        count: reportedItems.length,
        fileName: reportedItems[0]?.fileName ?? '',
      }),
      action: {
        label: t('import.summary.view'),
        onPress: () => (result ? showResult(result, 'push') : router.push('/import')),
      },
    });
  }

  return { openNewDraft, openPackage, showResult, showSummary };
}
