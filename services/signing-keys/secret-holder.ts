import { createStore, type StoreApi } from 'zustand/vanilla';

import { AuthenticationError } from '@/core/authentication-error';
import type { CardTransport } from '@/core/card/card-transport.type';
import type { SigningKey } from '@/core/pki/signing-key.type';
import type { AppLifecycle, Unsubscribe } from '@/types/adapters.type';

export const SECRET_IDLE_TIMEOUT_MS = 2 * 60 * 1000;

interface HeldSecret {
  /** The PIN or the password. */
  readonly text: string;
  isAccepted: boolean;
  /** The key that the password unlocked, kept so that a batch derives it once. */
  softwareKey?: SigningKey;
}

/** Keeps one secret in memory, and drops it in the background and after the idle timeout. */
export interface SecretHolder {
  /** Names the identity whose secret is held. The secret itself is in no store. */
  ownerStore: StoreApi<{ identityId: string | null }>;
  holdSecret: (identityId: string, text: string) => void;
  /** Restarts the idle timeout. Throws `secretExpired` when no secret is held for `identityId`. */
  getSecret: (identityId: string) => HeldSecret;
  hasAcceptedSecret: () => boolean;
  /** Also drops the held secret when the card leaves `wiredTransport`. */
  watchReader: (wiredTransport: CardTransport) => void;
  dropSecret: () => void;
}

export function createSecretHolder(appLifecycle: AppLifecycle): SecretHolder {
  const ownerStore = createStore<{ identityId: string | null }>(() => ({ identityId: null }));
  const subscriptions = new Map<AppLifecycle | CardTransport, Unsubscribe>();
  let secret: HeldSecret | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function dropSecret(): void {
    secret = null;
    clearTimeout(idleTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions.clear();
    ownerStore.setState({ identityId: null });
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(dropSecret, SECRET_IDLE_TIMEOUT_MS);
  }

  return {
    ownerStore,
    dropSecret,
    hasAcceptedSecret: () => secret?.isAccepted ?? false,
    holdSecret(identityId, text) {
      dropSecret();
      secret = { text, isAccepted: false };
      restartIdleTimer();
      const unsubscribe = appLifecycle.subscribe((state) => {
        if (state === 'background') dropSecret();
      });
      subscriptions.set(appLifecycle, unsubscribe);
      ownerStore.setState({ identityId });
    },
    getSecret(identityId) {
      if (!secret || ownerStore.getState().identityId !== identityId) {
        throw new AuthenticationError('secretExpired', `No secret is held for identity ${identityId}`);
      }
      restartIdleTimer();
      return secret;
    },
    watchReader(wiredTransport) {
      if (!secret || subscriptions.has(wiredTransport)) return;
      const unsubscribe = wiredTransport.subscribeToStatus((status) => {
        if (status !== 'ready') dropSecret();
      });
      subscriptions.set(wiredTransport, unsubscribe);
    },
  };
}
