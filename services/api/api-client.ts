import createClient from 'openapi-fetch';

import { markTokenRejected, readSessionToken } from '@/services/session/session-token';
import type { DeviceStores } from '@/store/create-device-stores';
import type { Adapters } from '@/types/adapters.type';
import type { paths } from '@/types/api.generated';
import type { ApiClient } from '@/types/api.type';

import { ApiError } from './api-error';
import { runRequest } from './run-request';

const BEARER_PREFIX = 'Bearer ';

type ApiClientDependencies = Pick<Adapters, 'apiBaseUrl' | 'network' | 'secureStore'> & {
  deviceStores: DeviceStores;
};

export function formatAuthorization(sessionToken: string): string {
  return BEARER_PREFIX + sessionToken;
}

/** Reads the body too, so that the timeout covers a response that stalls after its headers. */
async function fetchCompleteResponse(request: Request, signal: AbortSignal): Promise<Response> {
  const response = await fetch(request, { signal });
  const { status, headers } = response;
  const body = await response.text();
  // A captive portal answers every request with its own page.
  if (response.ok && body && !headers.get('Content-Type')?.includes('json')) {
    throw new ApiError('unexpectedResponse', `The response with status ${status} is not JSON`);
  }
  return new Response(body || null, { status, headers });
}

/** A request without an `Authorization` header of its own carries the current session's. */
export function createApiClient(dependencies: ApiClientDependencies): ApiClient {
  const client = createClient<paths>({
    baseUrl: dependencies.apiBaseUrl,
    fetch: (request) =>
      runRequest(dependencies.network, request.signal, (signal) => fetchCompleteResponse(request, signal)),
  });
  client.use({
    async onRequest({ request }) {
      if (request.headers.has('Authorization')) return;
      const sessionToken = await readSessionToken(dependencies);
      if (sessionToken !== null) request.headers.set('Authorization', formatAuthorization(sessionToken));
    },
    async onResponse({ request, response }) {
      if (response.status !== 401) return;
      const sentToken = request.headers.get('Authorization')?.slice(BEARER_PREFIX.length) ?? null;
      await markTokenRejected(dependencies, sentToken);
    },
  });
  return client;
}
