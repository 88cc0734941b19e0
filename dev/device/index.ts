// First, so that node-forge finds a secure random source when it loads.
import '@/native/install-crypto';

import Constants from 'expo-constants';

import { registerApp } from '@/bootstrap/register-app';
import { readDevAddresses } from '@/dev/environment/dev-addresses';
import { createDevEnvironment } from '@/dev/environment/dev-environment';
import { consoleCrashReporter } from '@/dev/fakes/fake-crash-reporter';
import { createDevPanelWrapper } from '@/dev/panel/DevPanel';
import { createNativeAdapters } from '@/native/native-adapters';
import { allocateTemporaryFile } from '@/native/temporary-copies';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const addresses = readDevAddresses(metroHostname);
const platformAdapters = createNativeAdapters(addresses.apiUrl, consoleCrashReporter);

const environment = createDevEnvironment({
  addresses,
  platformAdapters,
  settingsStorage: platformAdapters.keyValueStore,
  createExternalFile(name, bytes) {
    const file = allocateTemporaryFile();
    file.write(bytes);
    return { uri: file.uri, name, size: bytes.length };
  },
});

registerApp(environment.adapters, createDevPanelWrapper(environment));
