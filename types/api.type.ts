import type { Client } from 'openapi-fetch';
import { z } from 'zod';

import type { components, paths } from './api.generated';

export type ApiClient = Client<paths>;

export type ApiSchemas = components['schemas'];

/** Names a file on the server, as the parameters of a download link do. `packageId` is the manifest's id. */
export const packageVersionSchema = z.object({
  packageId: z.guid().toLowerCase(),
  sha256: z.hash('sha256').toLowerCase(),
});

export type PackageVersion = z.infer<typeof packageVersionSchema>;

export type ApiErrorCode =
  | ApiSchemas['ErrorCode']
  | 'offline'
  | 'serverUnreachable'
  | 'requestTimeout'
  | 'unexpectedResponse'
  | 'signInAddressMismatch';
