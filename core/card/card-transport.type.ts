export type CardTransportKind = 'nfc' | 'wired';

export type CardTransportStatus =
  /** The device has no NFC, or no USB host or smart-card support. */
  | 'unsupported'
  /** NFC is switched off. */
  | 'disabled'
  | 'readerMissing'
  | 'readerUnsupported'
  | 'permissionDenied'
  | 'cardMissing'
  /** Wired: a card is in the reader. NFC: a scan can start. */
  | 'ready';

export interface CardConnection {
  /** Set when the reader cannot carry the 255 data bytes of a full short APDU. */
  readonly maxCommandDataLength?: number;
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
  /** `listener` may receive the same status repeatedly. Returns the function that removes it. */
  subscribeToStatus(listener: (status: CardTransportStatus) => void): () => void;
  /** Resolves `permissionDenied` by asking for USB permission, and `disabled` by opening the NFC settings. */
  requestAccess(): Promise<void>;
  /** Opens an exclusive connection. Over NFC it waits for the tap. */
  connect(options: CardConnectOptions): Promise<CardConnection>;
}
