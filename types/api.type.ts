import type { Client } from 'openapi-fetch';

import type { components, paths } from './api.generated';

export type ApiClient = Client<paths>;

export type ApiSchemas = components['schemas'];

export type ApiErrorCode =
  | ApiSchemas['ErrorCode']
  | 'offline'
  | 'serverUnreachable'
  | 'requestTimeout'
  | 'unexpectedResponse'
  | 'signInAddressMismatch';
