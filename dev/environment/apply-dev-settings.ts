import type { StoreApi } from 'zustand/vanilla';

import { createFakeNetwork } from '@/dev/fakes/fake-network';
import type { NetworkMonitor, PlatformAdapters } from '@/types/adapters.type';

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
export function applyDevSettings(
  adapters: PlatformAdapters,
  settings: StoreApi<DevSettings>,
): PlatformAdapters {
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
