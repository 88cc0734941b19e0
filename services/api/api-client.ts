import createClient from 'openapi-fetch';

import { markTokenRejected, readSessionToken } from '@/services/session/session-token';
import type { DeviceStores } from '@/store/create-device-stores';
import type { Adapters, NetworkMonitor } from '@/types/adapters.type';
import type { paths } from '@/types/api.generated';
import type { ApiClient } from '@/types/api.type';

import { ApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 15_000;

const BEARER_PREFIX = 'Bearer ';

type ApiClientDependencies = Pick<Adapters, 'apiBaseUrl' | 'network' | 'secureStore'> & {
  deviceStores: DeviceStores;
};

async function fetchWithTimeout(network: NetworkMonitor, request: Request): Promise<Response> {
  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(request, { signal: abortController.signal });
  } catch (cause) {
    if (abortController.signal.aborted) {
      throw new ApiError('requestTimeout', `No response arrived within ${REQUEST_TIMEOUT_MS} ms`, { cause });
    }
    throw new ApiError(network.isOnline() ? 'serverUnreachable' : 'offline', 'The request failed', { cause });
  } finally {
    clearTimeout(timeoutId);
  }
}

export function createApiClient(dependencies: ApiClientDependencies): ApiClient {
  const client = createClient<paths>({
    baseUrl: dependencies.apiBaseUrl,
    fetch: (request) => fetchWithTimeout(dependencies.network, request),
  });
  client.use({
    async onRequest({ request }) {
      const sessionToken = await readSessionToken(dependencies);
      if (sessionToken !== null) request.headers.set('Authorization', BEARER_PREFIX + sessionToken);
    },
    async onResponse({ request, response }) {
      if (response.status !== 401) return;
      const sentToken = request.headers.get('Authorization')?.slice(BEARER_PREFIX.length) ?? null;
      await markTokenRejected(dependencies, sentToken);
    },
  });
  return client;
}
