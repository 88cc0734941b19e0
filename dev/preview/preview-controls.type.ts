import type { DevAddresses } from '@/dev/environment/dev-addresses';
import type { DevEnvironment } from '@/dev/environment/dev-environment';
import type { DevSettings } from '@/dev/environment/dev-settings';
import type { StorageSnapshot } from '@/dev/fakes/device-storage';
import type { FakeDevice } from '@/dev/fakes/fake-device';
import type { NamedFile } from '@/dev/fakes/named-file.type';

export interface LaunchOptions {
  addresses: DevAddresses;
  /** Replaces the stored data before the app starts. */
  snapshot?: StorageSnapshot;
  settings?: Partial<DevSettings>;
  /** Files whose "open in" starts the app. */
  incomingFiles?: NamedFile[];
  showsDevPanel?: boolean;
}

interface PreviewControls {
  device: FakeDevice;
  environment: DevEnvironment;
  openDeepLink(url: string): void;
  takeSnapshot(): StorageSnapshot;
}

/** The interface between the preview and the end-to-end tests. */
declare global {
  interface Window {
    /** Defined only by a test. */
    takeLaunchOptions?: () => Promise<LaunchOptions>;
    previewControls: PreviewControls;
  }
}
