import type { SessionRecord } from '@/types/session.type';

export type SessionStatus = 'signedOut' | 'needsName' | 'expired' | 'signedIn';

export function getSessionStatus({ user, tokenState }: SessionRecord): SessionStatus {
  if (!user) return 'signedOut';
  // Choosing a name needs a valid token, and an account without a name has no local data to continue with.
  if (user.displayName === '') return tokenState === 'valid' ? 'needsName' : 'signedOut';
  return tokenState === 'rejected' ? 'expired' : 'signedIn';
}
