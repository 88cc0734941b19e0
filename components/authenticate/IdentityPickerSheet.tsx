import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddIdentityOptions } from '@/components/identities/AddIdentityOptions';
import { IdentityStatusBadge } from '@/components/identities/IdentityStatusBadge';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { useIdentities } from '@/hooks/identities/use-identities';
import type { IdentityChoice } from '@/types/identity.type';

import { useIdentityRowProps } from './IdentitySummary';

interface IdentityPickerSheetProps {
  isOpen: boolean;
  selectedIdentity: IdentityChoice | null;
  allowsGuestCard: boolean;
  /** Called after `onClose`. */
  onSelect: (identity: IdentityChoice) => void;
  onClose: () => void;
}

const getChoiceId = (choice: IdentityChoice | null) => (choice === 'guestCard' ? choice : choice?.id);

export function IdentityPickerSheet({
  isOpen,
  selectedIdentity,
  allowsGuestCard,
  onSelect,
  onClose,
}: IdentityPickerSheetProps) {
  const { t } = useTranslation();
  const identities = useIdentities();
  const getRowProps = useIdentityRowProps();

  const getChoiceProps = (choice: IdentityChoice) => ({
    isChecked: getChoiceId(choice) === getChoiceId(selectedIdentity),
    onPress: () => {
      onClose();
      onSelect(choice);
    },
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('authenticate.picker.title')}>
      <View role="radiogroup" aria-label={t('authenticate.picker.title')}>
        {identities.map((identity) => (
          <ChoiceRow key={identity.id} role="radio" {...getRowProps(identity)} {...getChoiceProps(identity)}>
            <IdentityStatusBadge identity={identity} />
          </ChoiceRow>
        ))}
        {allowsGuestCard && (
          <ChoiceRow
            role="radio"
            icon={UsersRound}
            tone="neutral"
            title={t('authenticate.guest.title')}
            subtitle={t('authenticate.guest.description')}
            {...getChoiceProps('guestCard')}
          />
        )}
      </View>
      <View>
        <SectionTitle title={t('authenticate.picker.addSection')} />
        <AddIdentityOptions onNavigate={onClose} />
      </View>
    </Sheet>
  );
}
