import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles } from '@/hooks/use-theme';

import { IntroductionOverview, TOPICS } from './IntroductionOverview';

const MIN_SWIPE_DISTANCE = 24;
const ILLUSTRATION_HEIGHT_RATIO = 0.38;

export function Introduction({ onComplete }: { onComplete: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const windowHeight = useWindowDimensions().height;
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>(TOPICS[0]);
  const pageIndex = TOPICS.indexOf(topic);
  const title = t(`auth.introduction.${topic}.title`);

  const showNextPage = () => setTopic(TOPICS[pageIndex + 1] ?? topic);
  const showPreviousPage = () => setTopic(TOPICS[pageIndex - 1] ?? topic);
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => (translationX < 0 ? showNextPage() : showPreviousPage()));

  useHardwareBack(showPreviousPage, pageIndex > 0 && !isTablet);
  useAnnouncement(title);

  if (isTablet) return <IntroductionOverview onComplete={onComplete} />;
  return (
    <Screen
      title={t('common.appName')}
      leading={pageIndex > 0 ? 'back' : 'none'}
      onLeadingPress={showPreviousPage}
      actions={<HeaderButton label={t('auth.introduction.skip')} onPress={onComplete} />}
      footerVariant="plain"
      footer={
        pageIndex === TOPICS.length - 1 ? (
          <Button label={t('auth.introduction.start')} onPress={onComplete} />
        ) : (
          <Button label={t('common.next')} onPress={showNextPage} />
        )
      }
    >
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.swipeArea}>
          <Animated.View key={topic} entering={FadeIn} style={styles.page}>
            <Illustration name={topic} height={windowHeight * ILLUSTRATION_HEIGHT_RATIO} />
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t(`auth.introduction.${topic}.description`)}
            </AppText>
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        accessible
        role="img"
        aria-label={t('auth.introduction.position', { pageNumber: pageIndex + 1, pageCount: TOPICS.length })}
        style={styles.dots}
      >
        {TOPICS.map((dotTopic) => (
          <View key={dotTopic} style={[styles.dot, dotTopic === topic && styles.currentDot]} />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swipeArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  page: { gap: SPACING.md, width: '100%', maxWidth: SIZES.maxDialogWidth, paddingHorizontal: SPACING.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill, backgroundColor: colors.track },
  currentDot: { width: SPACING.xxl, backgroundColor: colors.primary },
}));
