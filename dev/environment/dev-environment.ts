import type { StateStorage } from 'zustand/middleware';
import type { StoreApi } from 'zustand/vanilla';

import { type CardSimulator, createCardSimulator } from '@/dev/fakes/card/card-simulator';
import type { NamedFile } from '@/dev/fakes/named-file.type';
import { createIncomingFileQueue } from '@/native/incoming-file-queue';
import type { Adapters, IncomingFileSource, PlatformAdapters } from '@/types/adapters.type';
import type { ExternalFile } from '@/types/file-system.type';

import { createApiUrlResolver, routeApiRequests, routeFileTransfers } from './api-routing';
import { applyDevSettings } from './apply-dev-settings';
import type { DevAddresses } from './dev-addresses';
import { createDevSettingsStore, type DevSettings } from './dev-settings';
import { createSwitchableBilling } from './switchable-billing';

export interface DevEnvironmentOptions {
  addresses: DevAddresses;
  /** The adapters of the phone or the browser. */
  platformAdapters: PlatformAdapters;
  settingsStorage: StateStorage;
  /** Stores `bytes` outside the app's private directory, as another app would. */
  createExternalFile: (name: string, bytes: Uint8Array) => ExternalFile;
}

/** What both dev entries add to the app. The dev panel and the end-to-end tests operate it. */
export interface DevEnvironment {
  /** The argument of `registerApp`. */
  adapters: Adapters;
  addresses: DevAddresses;
  settings: StoreApi<DevSettings>;
  cardSimulator: CardSimulator;
  /** Passes files to the app as "open in" does. */
  openFiles: (files: readonly NamedFile[]) => void;
}

function mergeFileSources(sources: IncomingFileSource[]): IncomingFileSource {
  return {
    subscribe(listener) {
      const unsubscribeFunctions = sources.map((source) => source.subscribe(listener));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export function createDevEnvironment(options: DevEnvironmentOptions): DevEnvironment {
  const { addresses, platformAdapters, createExternalFile } = options;
  const settings = createDevSettingsStore(options.settingsStorage);
  const simulatedAdapters = applyDevSettings(platformAdapters, settings);
  const cardSimulator = createCardSimulator(platformAdapters.crypto, settings);
  const simulatedFileSource = createIncomingFileQueue();
  const resolveApiUrl = createApiUrlResolver(addresses, settings);
  routeApiRequests(addresses.apiUrl, resolveApiUrl);

  return {
    addresses,
    settings,
    cardSimulator,
    adapters: {
      ...simulatedAdapters,
      createBillingService: (api) => createSwitchableBilling(api, simulatedAdapters, settings),
      cardTransports: [...platformAdapters.cardTransports, ...Object.values(cardSimulator.transports)],
      fileTransfer: routeFileTransfers(platformAdapters.fileTransfer, resolveApiUrl),
      incomingFileSource: mergeFileSources([platformAdapters.incomingFileSource, simulatedFileSource]),
    },
    openFiles: (files) =>
      simulatedFileSource.deliverFiles(files.map(({ name, bytes }) => createExternalFile(name, bytes))),
  };
}
