import { useEffect, useState } from 'react';

import {
  type AuthenticationSession,
  createAuthenticationSession,
  type SessionScope,
} from '@/services/signing-keys/authentication-session';

import { useAccountContext } from '@/hooks/use-account-context';

/** The session lives as long as the calling screen, and drops its secret when that unmounts. */
export function useAuthenticationSession(scope: SessionScope): AuthenticationSession {
  const context = useAccountContext();
  const [session] = useState(() => createAuthenticationSession(context, scope));
  useEffect(() => session.dropSecret, [session]);
  return session;
}
