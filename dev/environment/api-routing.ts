import type { StoreApi } from 'zustand/vanilla';

import type { FileTransfer } from '@/types/file-transfer.type';

import type { DevAddresses } from './dev-addresses';
import type { DevSettings } from './dev-settings';

/** Returns the URL that a request to the API goes to. Throws while the simulated network is off. */
type ResolveApiUrl = (url: string) => string;

export function createApiUrlResolver(
  addresses: DevAddresses,
  settings: StoreApi<DevSettings>,
): ResolveApiUrl {
  return (url) => {
    const { isOnline, usesFakeApi } = settings.getState();
    if (!isOnline) throw new TypeError('Network request failed');
    return usesFakeApi && addresses.fakeApiUrl ? url.replace(addresses.apiUrl, addresses.fakeApiUrl) : url;
  };
}

/** Applies `resolveApiUrl` to requests to `apiUrl`. Metro and the mail inbox stay reachable. */
export function routeApiRequests(apiUrl: string, resolveApiUrl: ResolveApiUrl): void {
  const originalFetch = globalThis.fetch.bind(globalThis);
  globalThis.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    const url = input instanceof Request ? input.url : String(input);
    if (!url.startsWith(`${apiUrl}/`)) return originalFetch(input, init);
    if (!(input instanceof Request)) return originalFetch(resolveApiUrl(url), init);
    // Only the API client passes a `Request`, and its bodies are JSON.
    const body = (await input.text()) || null;
    return originalFetch(resolveApiUrl(url), { method: input.method, headers: input.headers, body, ...init });
  };
}

export function routeFileTransfers(fileTransfer: FileTransfer, resolveApiUrl: ResolveApiUrl): FileTransfer {
  return {
    uploadFile: async (request) => fileTransfer.uploadFile({ ...request, url: resolveApiUrl(request.url) }),
    downloadFile: async (request) =>
      fileTransfer.downloadFile({ ...request, url: resolveApiUrl(request.url) }),
  };
}
