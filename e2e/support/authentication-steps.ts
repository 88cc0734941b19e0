import { seedAccessRequest, seedAppearance } from '@/dev/testing/seed-signing';

import type { AppInstance } from './app-instance';
import { finishFields, launchSign, tapToSign } from './sign-steps';

/** Fills in a new package on the Sign screen, and stops where the default identity is authenticated. */
export async function launchAtAuthentication(app: AppInstance): Promise<void> {
  await app.withAccount(seedAppearance);
  await launchSign(app, await app.withAccount(seedAccessRequest));
  await tapToSign(app.page);
  await finishFields(app.page);
}
