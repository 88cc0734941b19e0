import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PackageDetail } from '@/components/package/PackageDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePackageList } from '@/hooks/library/use-package-list';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles } from '@/hooks/use-theme';

import { LibraryListPane } from './LibraryListPane';

const MAX_LIST_PANE_WIDTH = 408;

/** The list, and on a tablet the selected package beside it. */
export function LibraryScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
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
  function openPackage(packageId: string) {
    if (!hasDetailPane) return router.navigate(`/packages/${packageId}`);
    if (!visibleRecords.some(({ id }) => id === packageId)) list.resetFilters();
    setRequestedId(packageId);
  }

  return (
    <View style={styles.panes}>
      <View style={hasDetailPane ? styles.listPane : styles.fullPane}>
        <LibraryListPane list={list} selectedId={selectedId} onOpenPackage={openPackage} />
      </View>
      {selectedId !== undefined && (
        <PackageDetail key={selectedId} packageId={selectedId} isPane onOpenPackage={openPackage} />
      )}
      {hasDetailPane && selectedId === undefined && (
        <Screen title={t('detail.title')} leading="none">
          <EmptyState icon={FileText} tone="neutral" title={t('library.noSelection')} />
        </Screen>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fullPane: { flex: 1 },
  listPane: {
    width: '48%',
    maxWidth: MAX_LIST_PANE_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
