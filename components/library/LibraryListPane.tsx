import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntitlementBanner } from '@/components/billing/EntitlementBanner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/spacing';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { PACKAGE_FILTERS } from '@/services/library/package-query';

import { ConnectionStrip } from './ConnectionStrip';
import { PackageList } from './PackageList';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';

export function LibraryListPane(listProps: ComponentProps<typeof PackageList>) {
  const { t } = useTranslation();
  // On a tablet the search field is below the header, so that both panes' headers have the same height.
  const isTablet = useIsTablet();
  const { list } = listProps;
  const hasPackages = list.totalCount > 0;
  const searchProps = { label: t('library.search'), value: list.query, onChangeText: list.setQuery };

  return (
    <Screen
      title={t('navigation.library')}
      leading="none"
      isScrollable={false}
      headerContent={hasPackages && !isTablet && <SearchField variant="header" {...searchProps} />}
      banner={
        <>
          <ConnectionStrip />
          <EntitlementBanner />
          <UnreadableRecordsNotice />
        </>
      }
    >
      {hasPackages && isTablet && (
        <View style={styles.search}>
          <SearchField {...searchProps} />
        </View>
      )}
      {hasPackages && (
        <ChipRow label={t('library.filterGroup')} style={styles.filters}>
          {PACKAGE_FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`library.filters.${filter}`)}
              isSelected={filter === list.filter}
              onPress={() => list.setFilter(filter)}
            />
          ))}
        </ChipRow>
      )}
      <PackageList {...listProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  filters: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
