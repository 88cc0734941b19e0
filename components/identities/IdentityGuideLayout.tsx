import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { SPACING } from '@/constants/spacing';
import type { IdentityRecord } from '@/types/identity.type';

const STEPS = ['source', 'confirmation', 'signing'] as const;

/** On a tablet, explains beside `children` how an identity of this type is added and used. */
export function IdentityGuideLayout({ type, children }: PropsWithChildren<Pick<IdentityRecord, 'type'>>) {
  const { t } = useTranslation();
  const guide = (
    <Screen title={t('identities.guide.title')} leading="none" columnWidth="narrow">
      <View style={styles.content}>
        <Illustration name={type === 'card' ? 'card' : 'offline'} height={280} />
        <Card variant="rows">
          {STEPS.map((step, index) => (
            <ListRow
              key={step}
              leading={
                <AppText variant="title" color="primary" style={styles.stepNumber}>
                  {index + 1}
                </AppText>
              }
              title={t(`identities.guide.${type}.${step}.title`)}
              subtitle={t(`identities.guide.${type}.${step}.description`)}
            />
          ))}
        </Card>
      </View>
    </Screen>
  );
  return <SplitPanes primary={children} detail={guide} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl },
  stepNumber: { marginHorizontal: SPACING.sm },
});
