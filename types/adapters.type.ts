import type { ComponentType } from 'react';

import type { CardTransport } from '@/core/card/card-transport.type';
import type { CryptoProvider } from '@/core/crypto-provider.type';

import type { ApiClient } from './api.type';
import type { BillingService } from './billing.type';
import type { ExternalFile, FileSystem } from './file-system.type';
import type { FileTransfer } from './file-transfer.type';
import type { PageViewerProps } from './page-viewer.type';
import type { PhotoLibrary } from './photo.type';
import type { KeyValueStore, SecureStore } from './storage.type';

export type Unsubscribe = () => void;

export interface Clock {
  getCurrentTime(): Date;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Reports moves to and from the background. A dialog over the app is not one; on Android a picker is. */
  subscribe(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
}

export interface DocumentPicker {
  /** Offers files of every type, since the type is detected from the content. Empty when cancelled. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<ExternalFile[]>;
}

export interface IncomingFileSource {
  /** Reports files from "open in" and Android share, including those that arrived before the call. */
  subscribe(listener: (files: ExternalFile[]) => void): Unsubscribe;
}

export interface ShareSheet {
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface MailDraft {
  recipients: string[];
  subject: string;
  body: string;
  attachmentUri: string;
}

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  /** Android always reports `opened`, because it cannot tell whether the user sent the mail. */
  composeMail(draft: MailDraft): Promise<'sent' | 'opened' | 'cancelled'>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'impact' | 'success' | 'error'): void;
}

export interface ScreenCaptureGuard {
  /** Hides the app from screenshots and recordings until the returned function is called. */
  preventCapture(): Unsubscribe;
  /** Hides the app's content in the app switcher until the returned function is called. */
  hideInAppSwitcher(): Unsubscribe;
}

/** Biometrics, with the device passcode as the fallback. */
export interface DeviceAuthenticator {
  isAvailable(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<boolean>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

/** Everything that cannot run outside a phone, or that a test must control. An entry point supplies it. */
export interface Adapters {
  apiBaseUrl: string;
  appLifecycle: AppLifecycle;
  cardTransports: readonly CardTransport[];
  clock: Clock;
  crashReporter: CrashReporter;
  createBillingService: (api: ApiClient) => BillingService;
  crypto: CryptoProvider;
  deviceAuthenticator: DeviceAuthenticator;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  /** Returns a version 4 UUID. */
  generateId: () => string;
  haptics: Haptics;
  incomingFileSource: IncomingFileSource;
  keyValueStore: KeyValueStore;
  mailComposer: MailComposer;
  network: NetworkMonitor;
  openSystemSettings: () => Promise<void>;
  PageViewer: ComponentType<PageViewerProps>;
  photoLibrary: PhotoLibrary;
  /** Returns the bytes of a bundled TrueType font. */
  readFont: (fontName: FontName) => Promise<Uint8Array>;
  screenCaptureGuard: ScreenCaptureGuard;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
}

/** The adapters that the phone itself provides. */
export type PlatformAdapters = Omit<Adapters, 'createBillingService'>;

/** `sourceSans` is embedded in PDFs for text outside WinAnsi. The others are the typed signature styles. */
export type FontName = 'sourceSans' | 'greatVibes' | 'badScript' | 'pacifico';
