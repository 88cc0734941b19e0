import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardReadingFlow } from '@/components/cards/CardReadingFlow';
import { getRecommendedIdentity } from '@/services/cards/card-identity';
import type { IdentityRecord } from '@/types/identity.type';

import type { AuthenticationProps } from './authentication-props.type';
import { CardAuthentication } from './CardAuthentication';

/** The owner's card may still be in the reader at first, so a different card is read again rather than refused. */
export function GuestCardAuthentication(props: AuthenticationProps) {
  const { t } = useTranslation();
  const [identity, setIdentity] = useState<IdentityRecord | null>(null);

  if (identity)
    return <CardAuthentication {...props} identity={identity} onCardMismatch={() => setIdentity(null)} />;
  return (
    <CardReadingFlow
      frame={{ ...props.frame, title: t('authenticate.guest.title') }}
      onRead={(candidates) => setIdentity(getRecommendedIdentity(candidates))}
    />
  );
}
