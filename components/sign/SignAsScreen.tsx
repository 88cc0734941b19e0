import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SignerAvatar } from '@/components/ui/SignerAvatar';
import { SPACING } from '@/constants/spacing';
import type { SignerRecord } from '@/types/package.type';

const OPTIONS = [
  { key: 'guest', icon: UsersRound },
  { key: 'self', icon: UserRound },
] as const;

interface SignAsScreenProps {
  signer: SignerRecord;
  onChoose: (isGuest: boolean) => void;
}

export function SignAsScreen({ signer, onChoose }: SignAsScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('sign.title')} leading="close" columnWidth="narrow">
      <View style={styles.heading}>
        <SignerAvatar order={signer.order} />
        <AppText role="heading" variant="title" align="center">
          {t('sign.signAs.title', { signerName: signer.name })}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.description}>
          {t('sign.signAs.description', { email: signer.email })}
        </AppText>
      </View>
      {OPTIONS.map(({ key, icon }) => (
        <Card key={key} variant="rows">
          <ListRow
            icon={icon}
            title={t(`sign.signAs.${key}.title`)}
            subtitle={t(`sign.signAs.${key}.description`)}
            onPress={() => onChoose(key === 'guest')}
          />
        </Card>
      ))}
      <IconText icon={ShieldCheck} text={t('sign.signAs.note')} isCentered />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
  description: { alignSelf: 'stretch' },
});
