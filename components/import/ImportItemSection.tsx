import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { useImportItems } from '@/hooks/import/use-import-items';
import { useAccountContext } from '@/hooks/use-account-context';
import { clearSettledItems, isSettledItem } from '@/services/import/import-queue';
import type { ImportSource } from '@/types/import.type';

import { ImportItemRow } from './ImportItemRow';

interface ImportItemSectionProps {
  source: ImportSource;
  /** Without it, an empty section is hidden. */
  emptyContent?: ReactNode;
}

export function ImportItemSection({ source, emptyContent }: ImportItemSectionProps) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const items = useImportItems(source);
  const settledCount = items.filter(isSettledItem).length;
  const title = t(`import.sources.${source}`);

  if (items.length === 0) {
    return (
      emptyContent && (
        <>
          <SectionTitle title={title} />
          {emptyContent}
        </>
      )
    );
  }
  return (
    <>
      <View style={styles.heading}>
        <SectionTitle title={title} />
        {settledCount < items.length ? (
          <AppText variant="small" color="textSecondary">
            {t('import.progress', { doneCount: settledCount, totalCount: items.length })}
          </AppText>
        ) : (
          <Touchable onPress={() => clearSettledItems(context, source)} style={styles.clearButton}>
            <AppText variant="smallStrong" color="primary">
              {t('import.clearList')}
            </AppText>
          </Touchable>
        )}
      </View>
      <Card variant="rows" role="list" aria-label={title}>
        {items.map((item) => (
          <View key={item.id} role="listitem">
            <ImportItemRow item={item} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
  clearButton: { justifyContent: 'center', marginVertical: -SPACING.md },
});
