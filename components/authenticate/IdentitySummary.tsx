import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IDENTITY_ICONS } from '@/components/identities/identity-icons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/spacing';
import type { IdentityRecord } from '@/types/identity.type';

/** In a shorter window the keypad needs the card's space, so the summary is one line. */
const MIN_WINDOW_HEIGHT_FOR_CARD = 740;

/** Returns the function that gives an identity's `ListRow` props. */
export function useIdentityRowProps() {
  const { t } = useTranslation();
  return ({ type, holderName, label }: IdentityRecord) => ({
    icon: IDENTITY_ICONS[type],
    title: holderName,
    subtitle: label === holderName ? t(`identities.types.${type}`) : label,
  });
}

export function IdentitySummary({ identity, badge }: { identity: IdentityRecord; badge?: ReactNode }) {
  const getRowProps = useIdentityRowProps();
  const { height } = useWindowDimensions();

  if (height < MIN_WINDOW_HEIGHT_FOR_CARD) {
    return (
      <View style={styles.line}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {identity.holderName}
        </AppText>
        {badge}
      </View>
    );
  }
  return (
    <Card variant="rows">
      <ListRow {...getRowProps(identity)} hasTrailingText trailing={badge} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
