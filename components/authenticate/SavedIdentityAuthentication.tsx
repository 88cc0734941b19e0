import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FinalProblemStep } from '@/components/cards/FinalProblemStep';
import { StepScreen } from '@/components/cards/StepScreen';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncValue } from '@/hooks/use-async-value';
import type { IdentityRecord } from '@/types/identity.type';

import type { AuthenticationProps } from './authentication-props.type';
import { CardAuthentication } from './CardAuthentication';
import { PasswordAuthentication } from './PasswordAuthentication';

export function SavedIdentityAuthentication(props: AuthenticationProps & { identity: IdentityRecord }) {
  const { frame, session } = props;
  const { t } = useTranslation();
  const { stores } = useAccountContext();
  // Read once: a pairing code saved earlier in the batch applies, and saving one does not restart the flow.
  const [identity] = useState(() => stores.identities.findRecord(props.identity.id) ?? props.identity);
  const identityCheck = useAsyncValue(
    useCallback(() => session.assertIdentityCanSign(identity), [session, identity]),
  );
  const title = t(`identities.types.${identity.type}`);

  if (identityCheck.status === 'loading') return <StepScreen {...frame} title={title} />;
  if (identityCheck.status === 'error')
    return <FinalProblemStep frame={{ ...frame, title }} error={identityCheck.error} />;
  return identity.type === 'card' ? (
    <CardAuthentication {...props} identity={identity} />
  ) : (
    <PasswordAuthentication {...props} />
  );
}
