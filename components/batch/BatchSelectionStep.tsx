import { FlashList } from '@shopify/flash-list';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IdentitySection } from '@/components/sign/IdentitySection';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { IdentitySelection } from '@/hooks/sign/use-identity-choice';
import { useSenderText } from '@/hooks/sign/use-sender-text';
import { useAccountContext } from '@/hooks/use-account-context';
import { useRecords } from '@/hooks/use-records';
import { useUser } from '@/hooks/use-session';
import { listBatchCandidates } from '@/services/signing/batch';
import type { PackageRecord } from '@/types/package.type';

interface BatchSelectionStepProps {
  identitySelection: IdentitySelection;
  onStart: (packageIds: string[]) => void;
}

export function BatchSelectionStep({ identitySelection, onStart }: BatchSelectionStepProps) {
  const { t } = useTranslation();
  const getSenderText = useSenderText();
  const candidates = listBatchCandidates(useRecords(useAccountContext().stores.packages), useUser().email);
  const [excludedIds, setExcludedIds] = useState<readonly string[]>([]);
  const selectedIds = candidates.map(({ id }) => id).filter((id) => !excludedIds.includes(id));
  const isAllSelected = selectedIds.length === candidates.length;

  if (candidates.length === 0) {
    return (
      <Screen title={t('batch.title')} leading="close">
        <EmptyState
          icon={FileCheck}
          title={t('batch.empty.title')}
          description={t('batch.empty.description')}
        />
      </Screen>
    );
  }

  function renderCandidate({ item: record }: { item: PackageRecord }) {
    const { id, title } = record;
    const isExcluded = excludedIds.includes(id);
    return (
      <Card variant="rows" style={styles.candidate}>
        <ChoiceRow
          role="checkbox"
          icon={FilePen}
          tone="warning"
          title={title}
          subtitle={getSenderText(record)}
          isChecked={!isExcluded}
          onPress={() =>
            setExcludedIds(
              isExcluded ? excludedIds.filter((excludedId) => excludedId !== id) : [...excludedIds, id],
            )
          }
        />
      </Card>
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText color="textSecondary">{t('batch.intro')}</AppText>
      <IdentitySection {...identitySelection} />
      <View style={styles.selectionRow}>
        <SectionTitle
          title={t('batch.selectedCount', { selectedCount: selectedIds.length, total: candidates.length })}
        />
        <Button
          variant="text"
          size="medium"
          label={t(isAllSelected ? 'batch.selectNone' : 'batch.selectAll')}
          onPress={() => setExcludedIds(isAllSelected ? selectedIds : [])}
        />
      </View>
    </View>
  );
  return (
    <Screen
      title={t('batch.title')}
      leading="close"
      isScrollable={false}
      footer={
        <Button
          label={t('batch.start', { count: selectedIds.length })}
          isDisabled={selectedIds.length === 0 || !identitySelection.identity}
          onPress={() => onStart(selectedIds)}
        />
      }
    >
      <View style={styles.column}>
        <FlashList
          data={candidates}
          renderItem={renderCandidate}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={header}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.maxContentWidth },
  header: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xs },
  selectionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  candidate: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
