import type { CardProfileName } from './card-profiles';
import type { ReaderModelName } from './reader-models';

/** The physical situation of the simulated card, reader and NFC antenna. */
export interface CardSettings {
  cardProfileName: CardProfileName;
  readerModelName: ReaderModelName;
  isReaderAttached: boolean;
  /** When false, the user denies the first permission dialog and accepts the next. */
  hasUsbPermission: boolean;
  isCardInserted: boolean;
  nfcState: 'on' | 'off' | 'absent';
  /** A scan waits until this is true. */
  isCardInNfcField: boolean;
  /** The card answers no command while this is true, which holds a progress screen open. */
  isCardPaused: boolean;
}

/** The part of a zustand store that the simulator uses, so that the store may hold other settings too. */
export interface CardSettingsStore {
  getState(): CardSettings;
  setState(changes: Partial<CardSettings>): void;
  subscribe(listener: (settings: CardSettings, previousSettings: CardSettings) => void): () => void;
}

export const DEFAULT_CARD_SETTINGS: CardSettings = {
  cardProfileName: 'cac',
  readerModelName: 'scr3310',
  isReaderAttached: true,
  hasUsbPermission: true,
  isCardInserted: true,
  nfcState: 'on',
  isCardInNfcField: false,
  isCardPaused: false,
};
