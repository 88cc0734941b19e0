import { useStore } from 'zustand';

import { getSessionStatus, type SessionStatus } from '@/services/session/session-status';
import type { SessionRecord } from '@/types/session.type';
import type { User } from '@/types/user.type';

import { useAccountContext } from './use-account-context';
import { useAppContext } from './use-app-context';

export function useSession(): SessionRecord & { status: SessionStatus } {
  const session = useStore(useAppContext().deviceStores.session.store);
  return { ...session, status: getSessionStatus(session) };
}

export function useUser(): User {
  const { deviceStores, getUser } = useAccountContext();
  return useStore(deviceStores.session.store, getUser);
}
