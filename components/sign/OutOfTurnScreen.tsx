import Hourglass from 'lucide-react-native/icons/hourglass';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { SignerRecord } from '@/types/package.type';

interface OutOfTurnScreenProps {
  nextSigner: SignerRecord;
  /** The user signs after `nextSigner`. */
  isWaiting: boolean;
  onSignAs: () => void;
}

export function OutOfTurnScreen({ nextSigner, isWaiting, onSignAs }: OutOfTurnScreenProps) {
  const { t } = useTranslation();
  const reason = isWaiting ? 'waiting' : 'otherSigner';
  return (
    <Screen
      title={t('sign.title')}
      leading="close"
      footerVariant="plain"
      columnWidth="narrow"
      footer={<Button variant="secondary" label={t('sign.signAs.action')} onPress={onSignAs} />}
    >
      <EmptyState
        icon={isWaiting ? Hourglass : UsersRound}
        title={t(`sign.unavailable.${reason}.title`)}
        description={t(`sign.unavailable.${reason}.description`, { signerName: nextSigner.name })}
      />
    </Screen>
  );
}
