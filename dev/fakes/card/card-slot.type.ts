/** Resolves to the card's answer, or to null when the card is gone or mute. */
export type CardExchange = (request: Uint8Array) => Promise<Uint8Array | null>;

export interface PoweredCard {
  atr: Uint8Array;
  protocol: 0 | 1;
  exchangeApdu: CardExchange;
}

/** The slot of a wired reader, or the NFC field. */
export interface CardSlot {
  isCardPresent(): boolean;
  powerOnCard(): Promise<PoweredCard>;
}
