import type { StoreApi } from 'zustand/vanilla';

import { createFakeNetwork } from '@/dev/fakes/fake-network';
import type { Adapters, NetworkMonitor } from '@/types/adapters.type';

import type { DevSettings } from './dev-settings';

function overrideNetwork(deviceNetwork: NetworkMonitor, settings: StoreApi<DevSettings>): NetworkMonitor {
  const network = createFakeNetwork();
  const updateNetwork = () => network.setOnline(deviceNetwork.isOnline() && settings.getState().isOnline);
  deviceNetwork.subscribe(updateNetwork);
  settings.subscribe(updateNetwork);
  updateNetwork();
  return network;
}

/** Returns `adapters` as they behave under the conditions in `settings`. */
export function applyDevSettings(adapters: Adapters, settings: StoreApi<DevSettings>): Adapters {
  const { mailComposer, photoLibrary } = adapters;
  return {
    ...adapters,
    clock: { getCurrentTime: () => new Date(Date.now() + settings.getState().clockOffsetMs) },
    network: overrideNetwork(adapters.network, settings),
    mailComposer: {
      isAvailable: async () => settings.getState().hasMailAccount && (await mailComposer.isAvailable()),
      composeMail: (draft) =>
        settings.getState().hasMailAccount
          ? mailComposer.composeMail(draft)
          : Promise.reject(new Error('composeMail requires a mail account')),
    },
    photoLibrary: {
      pickPhotos: async (maxPhotoCount) =>
        settings.getState().hasPhotoPermission
          ? photoLibrary.pickPhotos(maxPhotoCount)
          : { status: 'permissionDenied' },
      renderJpeg: (photo, request) => photoLibrary.renderJpeg(photo, request),
    },
  };
}

/** Makes requests to `apiBaseUrl` fail while `isOnline` is false. Metro and the mail inbox stay reachable. */
export function blockApiRequestsWhileOffline(apiBaseUrl: string, settings: StoreApi<DevSettings>): void {
  const originalFetch = globalThis.fetch.bind(globalThis);
  globalThis.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    const url = input instanceof Request ? input.url : String(input);
    return url.startsWith(apiBaseUrl) && !settings.getState().isOnline
      ? Promise.reject(new TypeError('Network request failed'))
      : originalFetch(input, init);
  };
}
