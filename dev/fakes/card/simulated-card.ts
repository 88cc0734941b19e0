import { hexToUint8Array } from 'uint8array-extras';

import type { CardTransportKind } from '@/core/card/card-transport.type';
import type { CryptoProvider } from '@/core/crypto-provider.type';

import { createCardApduLayer } from './card-apdu-layer';
import { type CardPersonalization, personalizeCard } from './card-personalization';
import type { CardProfile } from './card-profiles';
import { type PinState, startPivApplet } from './piv-applet';

/** The answers to reset of a real CAC (T=0) and of a real PIV card (T=1). */
const ATR_BY_PROTOCOL = {
  0: '3b7d96000080318065b07549170f83009000',
  1: '3bd6970081b1fe451f878031c152411a2b',
};

export interface SimulatedCard {
  profile: CardProfile;
  atr: Uint8Array;
  pinState: PinState;
  /** A test may alter the result to simulate a faulty or forged card. */
  loadPersonalization(): Promise<CardPersonalization>;
  /** Resolves to the function that answers command APDUs until the next power cycle. */
  powerOn(transportKind: CardTransportKind): Promise<(command: Uint8Array) => Uint8Array>;
}

export function createSimulatedCard(crypto: CryptoProvider, profile: CardProfile): SimulatedCard {
  const pinState: PinState = { retryCount: profile.maxPinRetryCount, attempts: [] };
  let personalizationPromise: Promise<CardPersonalization> | undefined;
  const loadPersonalization = () => (personalizationPromise ??= personalizeCard(crypto, profile));

  return {
    profile,
    atr: hexToUint8Array(ATR_BY_PROTOCOL[profile.protocol]),
    pinState,
    loadPersonalization,
    async powerOn(transportKind) {
      const personalization = await loadPersonalization();
      return createCardApduLayer(
        startPivApplet({ crypto, profile, personalization, pinState, transportKind }),
      );
    },
  };
}
