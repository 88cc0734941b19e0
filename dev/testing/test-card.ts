import { createStore } from 'zustand/vanilla';

import { readCardContents } from '@/core/card/card-contents';
import { type CardCredential, createCardSigningKey, type PinSource } from '@/core/card/card-signing-key';
import type { CardTransportKind } from '@/core/card/card-transport.type';
import { ELEMENT_TAG } from '@/core/card/piv-objects';
import type { CardAccess } from '@/core/card/piv-session';
import { encodeTlv } from '@/core/card/tlv';
import { type CardProfile, TEST_PAIRING_CODE, TEST_PIN } from '@/dev/fakes/card/card-profiles';
import { type CardSettings, DEFAULT_CARD_SETTINGS } from '@/dev/fakes/card/card-settings';
import { createCardSimulator } from '@/dev/fakes/card/card-simulator';
import type { SimulatedCard } from '@/dev/fakes/card/simulated-card';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { cards } from '@/locales/en/cards';
import type { AccountContext } from '@/services/account-context';
import { getRecommendedIdentity, readCardCandidates } from '@/services/cards/card-identity';
import { saveIdentity } from '@/services/identities/save-identity';

export interface TestCardOptions extends Partial<CardSettings> {
  transportKind?: CardTransportKind;
  profileChanges?: Partial<CardProfile>;
  pairingCode?: string | null;
}

/** Every way in which the app reaches a card. */
export const CARD_CONNECTIONS: { connectionName: string; options: TestCardOptions }[] = [
  { connectionName: 'a T=0 TPDU reader', options: { cardProfileName: 'cac' } },
  { connectionName: 'a T=1 TPDU reader', options: { cardProfileName: 'piv' } },
  { connectionName: 'a T=0 reader with 263-byte messages', options: { readerModelName: 'scr3310v2' } },
  {
    connectionName: 'a T=1 reader with 263-byte messages',
    options: { cardProfileName: 'pivEc', readerModelName: 'scr3310v2' },
  },
  { connectionName: 'an APDU reader', options: { cardProfileName: 'piv', readerModelName: 'cardMan3121' } },
  { connectionName: 'NFC with suite CS2', options: { cardProfileName: 'piv', transportKind: 'nfc' } },
  { connectionName: 'NFC with suite CS7', options: { cardProfileName: 'pivEc', transportKind: 'nfc' } },
  { connectionName: 'plain NFC', options: { cardProfileName: 'securityKey', transportKind: 'nfc' } },
];

/** Returns a simulator whose card is both in the reader and in the NFC field. */
export function createTestCard({
  transportKind = 'wired',
  profileChanges,
  pairingCode = TEST_PAIRING_CODE,
  ...settings
}: TestCardOptions = {}) {
  const settingsStore = createStore<CardSettings>(() => ({
    ...DEFAULT_CARD_SETTINGS,
    isCardInNfcField: true,
    ...settings,
  }));
  const simulator = createCardSimulator(nodeCrypto, settingsStore);
  simulator.resetCard(profileChanges);
  const access: CardAccess = {
    transport: simulator.transports[transportKind],
    promptMessage: 'Hold your card to the phone',
    pairingCode,
  };
  return { simulator, card: simulator.getCard(), access };
}

export async function replaceCertificateObject(
  card: SimulatedCard,
  objectTag: number,
  content: Uint8Array,
): Promise<void> {
  const { dataObjects } = await card.loadPersonalization();
  dataObjects.set(objectTag, encodeTlv(ELEMENT_TAG.objectData, encodeTlv(ELEMENT_TAG.certificate, content)));
}

/** Enrolls the signature key of a test card in the wired reader. */
export async function enrollTestCard(options: TestCardOptions = {}) {
  const { simulator, card, access } = createTestCard(options);
  const { cvcHash } = await readCardContents(nodeCrypto, {
    ...access,
    transport: simulator.transports.wired,
  });
  const { certificate, issuerCertificates } = (await card.loadPersonalization()).credentials['9C'];
  const credential: CardCredential = { slot: '9C', certificate, issuerCertificates, cvcHash };
  simulator.commandLog.length = 0;

  const createKey = (pinSource: Partial<PinSource> = {}) =>
    createCardSigningKey(nodeCrypto, credential, access, {
      isLastAttemptConfirmed: false,
      getPin: () => TEST_PIN,
      onPinAccepted: () => undefined,
      onPinFailed: () => undefined,
      ...pinSource,
    });
  return { simulator, card, access, credential, createKey };
}

/** Saves the identity of a test card. The preview's simulated card of the same profile matches it. */
export async function addTestCardIdentity(
  account: Pick<AccountContext, 'clock' | 'crypto' | 'generateId' | 'stores'>,
  options: TestCardOptions = {},
) {
  const testCard = createTestCard(options);
  const candidates = await readCardCandidates(account, testCard.access, (cardKind) => cards.kind[cardKind]);
  const identity = getRecommendedIdentity(candidates);
  await saveIdentity(account, identity);
  return { ...testCard, identity };
}
