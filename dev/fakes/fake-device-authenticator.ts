import type { DeviceAuthenticator } from '@/types/adapters.type';

export interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  /** `unavailable` is a device with neither biometrics nor a passcode. */
  outcome: 'accepted' | 'rejected' | 'unavailable';
  readonly promptMessages: string[];
}

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  const authenticator: FakeDeviceAuthenticator = {
    outcome: 'accepted',
    promptMessages: [],
    isAvailable: () => Promise.resolve(authenticator.outcome !== 'unavailable'),
    authenticateUser(promptMessage) {
      authenticator.promptMessages.push(promptMessage);
      return Promise.resolve(authenticator.outcome === 'accepted');
    },
  };
  return authenticator;
}
