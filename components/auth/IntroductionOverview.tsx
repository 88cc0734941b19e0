import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/spacing';

export const TOPICS = ['card', 'prepare', 'offline'] as const;
const ILLUSTRATION_HEIGHT = 240;

/** The tablet's introduction: all topics side by side. */
export function IntroductionOverview({ onComplete }: { onComplete: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} leading="none" columnWidth="wide">
      <View style={styles.content}>
        <AppText role="heading" variant="display" align="center">
          {t('auth.tagline')}
        </AppText>
        <View style={styles.topics}>
          {TOPICS.map((topic) => (
            <Card key={topic} style={styles.topic}>
              <Illustration name={topic} height={ILLUSTRATION_HEIGHT} />
              <AppText role="heading" variant="heading" align="center">
                {t(`auth.introduction.${topic}.title`)}
              </AppText>
              <AppText color="textSecondary" align="center">
                {t(`auth.introduction.${topic}.description`)}
              </AppText>
            </Card>
          ))}
        </View>
        <Button label={t('auth.introduction.start')} onPress={onComplete} style={styles.button} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxxl },
  topics: { flexDirection: 'row', gap: SPACING.lg },
  topic: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.xxl },
  button: { alignSelf: 'center', minWidth: '32%' },
});
