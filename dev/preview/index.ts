import './text-input-polyfill';

import { router } from 'expo-router';

import { registerApp } from '@/bootstrap/register-app';
import { getDeepLinkRoute } from '@/dev/environment/deep-link';
import { readDevAddresses } from '@/dev/environment/dev-addresses';
import { createDevEnvironment } from '@/dev/environment/dev-environment';
import { takeStorageSnapshot } from '@/dev/fakes/device-storage';
import { createFakeDevice } from '@/dev/fakes/fake-device';
import { createDevPanelWrapper } from '@/dev/panel/DevPanel';

import { openBrowserStorage } from './browser-storage';
import { createPreviewAdapters } from './preview-adapters';
import type { LaunchOptions } from './preview-controls.type';

async function startPreview(): Promise<void> {
  const options: LaunchOptions = (await window.takeLaunchOptions?.()) ?? {
    addresses: readDevAddresses(location.hostname),
    showsDevPanel: true,
  };
  const storage = await openBrowserStorage(options.snapshot);
  const device = createFakeDevice(storage);
  const environment = createDevEnvironment({
    addresses: options.addresses,
    platformAdapters: createPreviewAdapters(device, options.addresses.apiUrl),
    settingsStorage: localStorage,
    createExternalFile: (name, bytes) => device.fileSystem.registerExternalFile(name, bytes),
  });
  environment.settings.setState(options.settings ?? {});
  environment.openFiles(options.incomingFiles ?? []);

  document.addEventListener('visibilitychange', () =>
    document.hidden ? device.appLifecycle.enterBackground() : device.appLifecycle.enterForeground(),
  );
  registerApp(environment.adapters, options.showsDevPanel ? createDevPanelWrapper(environment) : undefined);
  window.previewControls = {
    device,
    environment,
    openDeepLink: (url) => router.navigate(getDeepLinkRoute(url)),
    takeSnapshot: () => takeStorageSnapshot(storage),
  };
}

void startPreview();
