import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@/components/account/UserAvatar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useUser } from '@/hooks/use-session';

export function AccountCard({ isSelected, onPress }: { isSelected: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { displayName, email } = useUser();
  return (
    <Card variant="rows" isSelected={isSelected}>
      <ListRow
        aria-label={t('account.summaryLabel', { displayName, email })}
        leading={<UserAvatar name={displayName} size="medium" />}
        title={displayName}
        onPress={onPress}
      >
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {email}
        </AppText>
      </ListRow>
    </Card>
  );
}
