import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PackageDetail } from '@/components/package/PackageDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { usePackageList } from '@/hooks/library/use-package-list';
import { useIsTablet } from '@/hooks/use-is-tablet';

import { LibraryListPane } from './LibraryListPane';

/** The list, and on a tablet the selected package beside it. */
export function LibraryScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const list = usePackageList();
  const hasDetailPane = useIsTablet() && list.totalCount > 0;
  const [requestedId, setRequestedId] = useState<string>();

  const { visibleRecords } = list;
  const selectedId = hasDetailPane
    ? (visibleRecords.find(({ id }) => id === requestedId) ?? visibleRecords[0])?.id
    : undefined;
  // Storing the default keeps the pane on its package when another one moves to the top of the list.
  if (selectedId !== undefined && selectedId !== requestedId) setRequestedId(selectedId);

  /** A duplicate is a draft, which the current filter or query may hide. */
  function selectPackage(packageId: string) {
    if (!visibleRecords.some(({ id }) => id === packageId)) list.resetFilters();
    setRequestedId(packageId);
  }

  function openPackage(packageId: string) {
    if (hasDetailPane) selectPackage(packageId);
    else router.navigate(`/packages/${packageId}`);
  }

  const detail =
    selectedId === undefined ? (
      <Screen title={t('detail.title')} leading="none">
        <EmptyState icon={FileText} tone="neutral" title={t('library.noSelection')} />
      </Screen>
    ) : (
      <PackageDetail key={selectedId} packageId={selectedId} isPane onOpenPackage={openPackage} />
    );

  return (
    <SplitPanes
      primary={<LibraryListPane list={list} selectedId={selectedId} onOpenPackage={openPackage} />}
      detail={hasDetailPane && detail}
    />
  );
}
