import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type PackageDialog, PackageDialogs } from '@/components/package/PackageDialogs';
import { SPACING } from '@/constants/spacing';
import type { PackageListState } from '@/hooks/library/use-package-list';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useStableCallback } from '@/hooks/use-stable-callback';
import type { PackageRecord } from '@/types/package.type';

import { BatchSigningCard } from './BatchSigningCard';
import { LibraryEmptyState } from './LibraryEmptyState';
import { PackageCard } from './PackageCard';

interface PackageListProps {
  list: PackageListState;
  selectedId: string | undefined;
  onOpenPackage: (packageId: string) => void;
}

export function PackageList({ list, selectedId, onOpenPackage }: PackageListProps) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<PackageRecord>>(null);
  const [dialogRecord, setDialogRecord] = useState<PackageRecord | null>(null);
  const [dialog, setDialog] = useState<PackageDialog>(null);
  const { visibleRecords, awaitingCount, filter, query } = list;
  const isBatchOffered = awaitingCount > 1 && query === '' && (filter === 'all' || filter === 'awaitingMe');

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter, query]);

  const openPackage = useStableCallback(onOpenPackage);
  const openDialog = useCallback((record: PackageRecord, nextDialog: PackageDialog) => {
    setDialogRecord(record);
    setDialog(nextDialog);
  }, []);

  function renderCard({ item: record }: ListRenderItemInfo<PackageRecord>) {
    return (
      <View style={styles.cell}>
        <PackageCard
          record={record}
          currentTime={currentTime}
          isSelected={record.id === selectedId}
          onOpen={openPackage}
          onOpenDialog={openDialog}
        />
      </View>
    );
  }

  return (
    <View role="group" aria-label={t('library.documents')} style={styles.container}>
      {visibleRecords.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
          <LibraryEmptyState list={list} />
        </ScrollView>
      ) : (
        <FlashList
          ref={listRef}
          data={visibleRecords}
          keyExtractor={({ id }) => id}
          renderItem={renderCard}
          ListHeaderComponent={isBatchOffered ? <BatchSigningCard packageCount={awaitingCount} /> : null}
          // Enabled, it would leave a package that is inserted at the top outside the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxxl }]}
        />
      )}
      {dialogRecord && (
        <PackageDialogs
          record={dialogRecord}
          dialog={dialog}
          onDialogChange={setDialog}
          onOpenPackage={onOpenPackage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  cell: { paddingBottom: SPACING.md },
});
