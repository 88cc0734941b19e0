import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Files from 'lucide-react-native/icons/files';
import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { SHADOWS } from '@/constants/shadows';
import { ICON_SIZES, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles } from '@/hooks/use-theme';

import { RailHeader } from './RailHeader';
import { TabButton } from './TabButton';

const IMPORT_BUTTON_SIZE = 60;

const TABS = [
  { routeName: 'index', labelKey: 'navigation.library', icon: Files },
  { routeName: 'outbox', labelKey: 'navigation.outbox', icon: Send },
  { routeName: 'identities', labelKey: 'navigation.identities', icon: IdCard },
  { routeName: 'settings', labelKey: 'navigation.settings', icon: Settings },
] as const;

interface TabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  badgeCounts: Partial<Record<(typeof TABS)[number]['routeName'], number>>;
}

/** A bottom bar around the raised Import button on a phone, and a rail below that button on a tablet. */
export function TabBar({ state, navigation, badgeCounts }: TabBarProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();

  const importButton = (
    <IconButton
      icon={Plus}
      iconSize={ICON_SIZES.xl}
      color="onAccent"
      label={t('navigation.import')}
      onPress={() => router.navigate('/import')}
      style={[styles.importButton, isTablet ? styles.railImportButton : styles.barImportButton]}
    />
  );

  const tabList = (
    <View role="tablist" style={isTablet ? styles.railTabs : styles.barTabs}>
      {TABS.map(({ routeName, labelKey, icon }, tabIndex) => (
        <Fragment key={routeName}>
          {!isTablet && tabIndex === TABS.length / 2 && <View style={styles.barSlot} />}
          <TabButton
            label={t(labelKey)}
            icon={icon}
            badgeCount={badgeCounts[routeName]}
            isSelected={state.routes[state.index]?.name === routeName}
            onPress={() => navigation.navigate(routeName)}
            style={!isTablet && styles.barSlot}
          />
        </Fragment>
      ))}
    </View>
  );

  if (isTablet) {
    return (
      <View>
        <RailHeader />
        {/* A phone in landscape can be shorter than the rail. */}
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.rail}
          contentContainerStyle={{ paddingLeft: insets.left, paddingBottom: insets.bottom }}
        >
          {importButton}
          {tabList}
        </ScrollView>
      </View>
    );
  }
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {tabList}
      {importButton}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  importButton: {
    alignSelf: 'center',
    width: IMPORT_BUTTON_SIZE,
    height: IMPORT_BUTTON_SIZE,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.raised,
  },
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  barTabs: { flexDirection: 'row' },
  barSlot: { flex: 1 },
  barImportButton: { position: 'absolute', top: -SPACING.xl },
  rail: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
  railTabs: { width: SIZES.navigationRail, gap: SPACING.sm },
  railImportButton: { marginVertical: SPACING.lg },
}));
