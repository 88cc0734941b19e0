import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { Emblem } from '@/components/illustrations/Emblem';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconText } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { usePendingFiles } from '@/hooks/import/use-incoming-files';
import { useDeferredDownload } from '@/hooks/send/use-deferred-download';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles } from '@/hooks/use-theme';

const CARD_OVERLAP = SPACING.huge;

interface AuthScreenProps {
  title: string;
  description: string;
  error?: unknown;
  onBack?: () => void;
  /** Pinned above the keyboard on a phone, and placed below the form on a tablet. */
  actions: ReactNode;
  children?: ReactNode;
}

export function AuthScreen({ title, description, error, onBack, actions, children }: AuthScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const pendingDocumentCount = usePendingFiles().length + (useDeferredDownload() ? 1 : 0);
  const isTablet = useIsTablet();
  const scrollViewRef = useRef<ScrollView>(null);
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);

  // On a small phone the keyboard leaves no room for the error.
  useEffect(() => {
    if (error) Keyboard.dismiss();
  }, [error]);

  return (
    <Screen
      title={t('common.appName')}
      leading={onBack ? 'back' : 'none'}
      onLeadingPress={onBack}
      isScrollable={false}
      footerVariant="plain"
      footer={!isTablet && actions}
    >
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        {...inputScrollProps}
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        <View style={isTablet ? styles.tabletHero : styles.hero}>
          <View style={[styles.emblem, isTablet && styles.tabletEmblem]}>
            <Emblem />
          </View>
          {isTablet && (
            <AppText variant="heading" color="onHeader" align="center">
              {t('auth.tagline')}
            </AppText>
          )}
        </View>
        <View style={[styles.column, isTablet ? styles.tabletColumn : styles.phoneColumn]}>
          <Card style={styles.card}>
            <View style={styles.heading}>
              <AppText role="heading" variant="title" align="center">
                {title}
              </AppText>
              <AppText color="textSecondary" align="center">
                {description}
              </AppText>
            </View>
            <ErrorBanner error={error} />
            {!isOnline && !error && <Banner icon={CloudOff} title={t('auth.signIn.offline')} />}
            {pendingDocumentCount > 0 && (
              <IconText
                role="status"
                isCentered
                icon={FileText}
                color="primary"
                variant="smallStrong"
                text={t('import.waitingForSignIn', { count: pendingDocumentCount })}
              />
            )}
            {children}
            {isTablet && <View style={styles.actions}>{actions}</View>}
          </Card>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  tabletContent: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.lg,
    backgroundColor: colors.headerBottom,
  },
  // The hero takes the spare height, which keeps the form next to its button.
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: CARD_OVERLAP + SPACING.xl,
    backgroundColor: colors.headerBottom,
  },
  tabletHero: { justifyContent: 'center', gap: SPACING.xxl, width: '36%' },
  emblem: { flexGrow: 1, minHeight: 96, maxHeight: 280 },
  tabletEmblem: { maxHeight: 400 },
  column: { alignSelf: 'center', maxWidth: SIZES.maxNarrowContentWidth, paddingHorizontal: SPACING.lg },
  phoneColumn: { width: '100%', marginTop: -CARD_OVERLAP, paddingBottom: SPACING.sm },
  tabletColumn: { width: '54%' },
  card: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xl },
  heading: { gap: SPACING.xs },
  actions: { gap: SPACING.sm },
}));
