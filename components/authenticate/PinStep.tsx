import Nfc from 'lucide-react-native/icons/nfc';
import Usb from 'lucide-react-native/icons/usb';
import { useTranslation } from 'react-i18next';

import { KeypadStep } from '@/components/cards/KeypadStep';
import { Badge } from '@/components/ui/Badge';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/core/card/piv-pin';
import type { CardAccessState } from '@/hooks/authenticate/use-card-access';
import type { IdentityRecord } from '@/types/identity.type';

import type { AuthenticationProps } from './authentication-props.type';
import { IdentitySummary } from './IdentitySummary';

interface PinStepProps extends Pick<AuthenticationProps, 'frame' | 'documentTitle'> {
  identity: IdentityRecord;
  cardAccess: CardAccessState;
  isPinRejected: boolean;
  retryCount: number | null;
  onSubmit: (pin: string) => void;
}

const TRANSPORT_BADGES = {
  wired: { icon: Usb, tone: 'success' },
  nfc: { icon: Nfc, tone: 'primary' },
} as const;

export function PinStep({
  frame,
  documentTitle,
  identity,
  cardAccess,
  isPinRejected,
  retryCount,
  onSubmit,
}: PinStepProps) {
  const { t } = useTranslation();
  const { transportKind, chooseTransportKind } = cardAccess;
  const status = isPinRejected ? t('errors.pinIncorrect.title') : t('authenticate.pin.format');
  const badge = (
    <Badge {...TRANSPORT_BADGES[transportKind]} label={t(`authenticate.pin.transport.${transportKind}`)} />
  );

  return (
    <KeypadStep
      frame={{ ...frame, title: t('authenticate.pin.screenTitle') }}
      headerActions={
        transportKind === 'nfc' && (
          <HeaderButton
            icon={Usb}
            label={t('cards.action.useReader')}
            onPress={() => chooseTransportKind('wired')}
          />
        )
      }
      summary={<IdentitySummary identity={identity} badge={badge} />}
      title={t('authenticate.pin.title')}
      subtitle={t('authenticate.purpose', { documentTitle })}
      hint={retryCount === null ? status : t('authenticate.pin.withAttempts', { status, count: retryCount })}
      isHintAlert={isPinRejected || retryCount === 1}
      minLength={MIN_PIN_LENGTH}
      maxLength={MAX_PIN_LENGTH}
      submitLabel={t('authenticate.sign')}
      onSubmit={onSubmit}
    />
  );
}
