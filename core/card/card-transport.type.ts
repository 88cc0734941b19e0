export type CardTransportKind = 'nfc' | 'wired';

export type CardTransportStatus =
  /** The device has no NFC, or no USB host or smart-card support. */
  | 'unsupported'
  /** NFC is switched off. */
  | 'disabled'
  | 'readerMissing'
  | 'permissionDenied'
  | 'cardMissing'
  /** Wired: a card is in the reader. NFC: a scan can start. */
  | 'ready';

export interface CardConnection {
  /** Sends one command APDU. Returns the response data followed by the status word. */
  transmitApdu(command: Uint8Array): Promise<Uint8Array>;
  disconnect(): Promise<void>;
}

export interface CardConnectOptions {
  /** Shown in the system's NFC sheet on iOS. */
  promptMessage: string;
  signal?: AbortSignal;
}

export interface CardTransport {
  readonly kind: CardTransportKind;
  getStatus(): Promise<CardTransportStatus>;
  /** Returns the function that removes `listener`. */
  subscribeToStatus(listener: (status: CardTransportStatus) => void): () => void;
  /** Opens an exclusive connection. Over NFC it waits for the tap. */
  connect(options: CardConnectOptions): Promise<CardConnection>;
}
