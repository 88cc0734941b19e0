import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SigningKey } from '@/core/pki/signing-key.type';
import { useScreenCaptureGuard } from '@/hooks/use-screen-capture-guard';
import type { AuthenticationSession } from '@/services/signing-keys/authentication-session';
import type { IdentityChoice } from '@/types/identity.type';

import { GuestCardAuthentication } from './GuestCardAuthentication';
import { IdentityPickerSheet } from './IdentityPickerSheet';
import { SavedIdentityAuthentication } from './SavedIdentityAuthentication';

interface AuthenticationFlowProps {
  /** While it holds the secret of `identity`, the flow signs without asking. */
  session: AuthenticationSession;
  documentTitle: string;
  identity: IdentityChoice;
  allowsGuestCard: boolean;
  onChooseIdentity: (identity: IdentityChoice) => void;
  /** `identityId` is null for a guest's card. The flow shows any rejection, and shows progress until it unmounts. */
  onSign: (key: SigningKey, identityId: string | null) => Promise<unknown>;
  onCancel: () => void;
}

/** A whole screen that obtains a signing key by card PIN or password. */
export function AuthenticationFlow({
  session,
  documentTitle,
  identity,
  allowsGuestCard,
  onChooseIdentity,
  onSign,
  onCancel,
}: AuthenticationFlowProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useScreenCaptureGuard();

  function openPicker() {
    // A PIN that still waits for its card must not sign when that card is later inserted for another purpose.
    session.dropSecret();
    setIsPickerOpen(true);
  }

  const secondaryAction = { label: t('authenticate.useAnotherIdentity'), onPress: openPicker };
  const sharedProps = { frame: { onBack: onCancel, secondaryAction }, session, documentTitle };

  return (
    <>
      {identity === 'guestCard' ? (
        <GuestCardAuthentication {...sharedProps} onSign={(key) => onSign(key, null)} />
      ) : (
        <SavedIdentityAuthentication
          key={identity.id}
          {...sharedProps}
          identity={identity}
          onSign={(key) => onSign(key, identity.id)}
        />
      )}
      <IdentityPickerSheet
        isOpen={isPickerOpen}
        selectedIdentity={identity}
        allowsGuestCard={allowsGuestCard}
        onSelect={onChooseIdentity}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
