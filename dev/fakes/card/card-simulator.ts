import type { CardTransport, CardTransportKind } from '@/core/card/card-transport.type';
import { createUsbCardTransport } from '@/core/card/ccid/usb-card-transport';
import type { CryptoProvider } from '@/core/crypto-provider.type';

import { CARD_PROFILES, type CardProfile, type CardProfileName } from './card-profiles';
import type { CardSettings, CardSettingsStore } from './card-settings';
import type { CardSlot } from './card-slot.type';
import { createSimulatedCard, type SimulatedCard } from './simulated-card';
import { createSimulatedNfcTransport } from './simulated-nfc-transport';
import { createSimulatedUsbHost } from './simulated-usb-host';

interface CardRemoval {
  /** Counts the APDUs from the call of `scheduleRemoval`, starting at 0. */
  commandIndex: number;
  /** After execution, the card has acted on the command but its response is lost. */
  timing: 'beforeExecution' | 'afterExecution';
}

export interface CardSimulator {
  settings: CardSettingsStore;
  /** The wired one runs the app's own CCID code against a simulated reader. */
  transports: Record<CardTransportKind, CardTransport>;
  /** Every command APDU that a card executed. */
  commandLog: Uint8Array[];
  /** Returns the card of the selected profile. Each card keeps its PIN state while another is selected. */
  getCard(): SimulatedCard;
  /** Replaces the card of the selected profile with a new, unlocked one. */
  resetCard(profileChanges?: Partial<CardProfile>): void;
  scheduleRemoval(removal: CardRemoval): void;
}

function isCardPresent(settings: CardSettings, transportKind: CardTransportKind): boolean {
  return transportKind === 'wired'
    ? settings.isReaderAttached && settings.isCardInserted
    : settings.nfcState === 'on' && settings.isCardInNfcField;
}

function waitForChange(settings: CardSettingsStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = settings.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function createCardSimulator(crypto: CryptoProvider, settings: CardSettingsStore): CardSimulator {
  const cards: Partial<Record<CardProfileName, SimulatedCard>> = {};
  const commandLog: Uint8Array[] = [];
  /** A card loses power, and with it the open connection, whenever this count changes. */
  const movementCounts = { wired: 0, nfc: 0 };
  let scheduledRemoval: CardRemoval | null = null;

  settings.subscribe((current, previous) => {
    const isSwapped = current.cardProfileName !== previous.cardProfileName;
    if (isSwapped || !isCardPresent(current, 'wired')) movementCounts.wired++;
    if (isSwapped || !isCardPresent(current, 'nfc')) movementCounts.nfc++;
  });

  function getCard(): SimulatedCard {
    const { cardProfileName } = settings.getState();
    return (cards[cardProfileName] ??= createSimulatedCard(crypto, CARD_PROFILES[cardProfileName]));
  }

  function applyScheduledRemoval(commandIndex: number, timing: CardRemoval['timing']): void {
    if (scheduledRemoval?.commandIndex !== commandIndex || scheduledRemoval.timing !== timing) return;
    scheduledRemoval = null;
    settings.setState({ isCardInserted: false, isCardInNfcField: false });
  }

  const createSlot = (transportKind: CardTransportKind): CardSlot => ({
    isCardPresent: () => isCardPresent(settings.getState(), transportKind),
    async powerOnCard() {
      const initialMovementCount = movementCounts[transportKind];
      const hasPower = () => movementCounts[transportKind] === initialMovementCount;
      const card = getCard();
      const processApdu = await card.powerOn(transportKind);

      async function exchangeApdu(command: Uint8Array): Promise<Uint8Array | null> {
        while (settings.getState().isCardPaused) await waitForChange(settings);
        const commandIndex = commandLog.length;
        applyScheduledRemoval(commandIndex, 'beforeExecution');
        if (!hasPower()) return null;
        commandLog.push(command);
        const response = processApdu(command);
        applyScheduledRemoval(commandIndex, 'afterExecution');
        return hasPower() ? response : null;
      }

      return { atr: card.atr, protocol: card.profile.protocol, exchangeApdu };
    },
  });

  return {
    settings,
    transports: {
      wired: createUsbCardTransport(createSimulatedUsbHost(settings, createSlot('wired'))),
      nfc: createSimulatedNfcTransport(settings, createSlot('nfc')),
    },
    commandLog,
    getCard,
    resetCard(profileChanges) {
      const { cardProfileName } = settings.getState();
      cards[cardProfileName] = createSimulatedCard(crypto, {
        ...CARD_PROFILES[cardProfileName],
        ...profileChanges,
      });
    },
    scheduleRemoval({ commandIndex, timing }) {
      scheduledRemoval = { commandIndex: commandLog.length + commandIndex, timing };
    },
  };
}
