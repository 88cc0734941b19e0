import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import { type AsyncAction, useAsyncAction } from '@/hooks/use-async-action';
import { clearSettledItems, findSingleResult, importPickedFiles } from '@/services/import/import-queue';

import { useImportNavigation } from './use-import-navigation';

/** Opens the Files picker. A single imported file replaces the screen; several files and errors are listed on it. */
export function useFileImport(): AsyncAction {
  const context = useAccountContext();
  const navigation = useNavigation();
  const { showResult, showSummary } = useImportNavigation();

  useEffect(() => () => clearSettledItems(context, 'picker'), [context]);

  return useAsyncAction(async () => {
    const files = await context.documentPicker.pickFiles({ allowsMultiple: true });
    if (files.length === 0) return;
    clearSettledItems(context, 'picker');
    const items = await importPickedFiles(context, files);
    const result = findSingleResult(items);
    if (!navigation.isFocused()) showSummary(items);
    else if (result) showResult(result, 'replace');
  });
}
