import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/spacing';
import { formatDate } from '@/locales/format-date';
import type { User } from '@/types/user.type';

import { UserAvatar } from './UserAvatar';

export function ProfileHeader({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <UserAvatar name={user.displayName} size="large" />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {user.displayName}
        </AppText>
        <AppText selectable color="textSecondary" align="center">
          {user.email}
        </AppText>
      </View>
      <View>
        <Badge tone="primary" label={t('account.memberSince', { date: formatDate(user.createdAt) })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { alignSelf: 'stretch' },
});
