import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentityPickerSheet } from '@/components/authenticate/IdentityPickerSheet';
import { useIdentityRowProps } from '@/components/authenticate/IdentitySummary';
import { AddIdentityOptions } from '@/components/identities/AddIdentityOptions';
import { IdentityStatusBadge } from '@/components/identities/IdentityStatusBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { IdentitySelection } from '@/hooks/sign/use-identity-choice';

/** The identity that will sign, or the ways to add the first one. */
export function IdentitySection({ identity, allowsGuestCard, chooseIdentity }: IdentitySelection) {
  const { t } = useTranslation();
  const getRowProps = useIdentityRowProps();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (!identity) {
    return (
      <>
        <SectionTitle title={t('sign.summary.noIdentitySection')} />
        <Card variant="rows">
          <AddIdentityOptions />
        </Card>
        <AppText variant="small" color="textSecondary" align="center">
          {t('sign.summary.noIdentityHint')}
        </AppText>
      </>
    );
  }

  const rowProps =
    identity === 'guestCard'
      ? {
          icon: UsersRound,
          title: t('authenticate.guest.title'),
          subtitle: t('authenticate.guest.description'),
        }
      : { ...getRowProps(identity), children: <IdentityStatusBadge identity={identity} /> };
  return (
    <>
      <SectionTitle title={t('sign.summary.identitySection')} />
      <Card variant="rows">
        <ListRow
          {...rowProps}
          onPress={() => setIsPickerOpen(true)}
          hasTrailingText
          trailing={
            <AppText variant="smallStrong" color="primary">
              {t('sign.summary.change')}
            </AppText>
          }
        />
      </Card>
      <IdentityPickerSheet
        isOpen={isPickerOpen}
        selectedIdentity={identity}
        allowsGuestCard={allowsGuestCard}
        onSelect={chooseIdentity}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
