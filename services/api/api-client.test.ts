import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';

import { type HttpListener, startHttpListener } from '@/dev/backend/http-listener';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';

import { REQUEST_TIMEOUT_MS } from './run-request';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

const serverEvents = new EventEmitter();
let listener: HttpListener;
let account: TestAccount;
let serverResponse: ServerResponse;

beforeEach(async () => {
  listener = await startHttpListener((_request, response) => {
    serverResponse = response;
    serverEvents.emit('request');
  });
  account = await createTestAccount({ adapters: { apiBaseUrl: listener.url } });
  jest.useFakeTimers();
});

afterEach(async () => {
  jest.useRealTimers();
  await listener.stop();
});

/** Resolves once the server has the request. `outcome` resolves with the data or with the error. */
async function startRequest(options: { headers?: Record<string, string>; signal?: AbortSignal } = {}) {
  const outcome = account.api.GET('/me', options).then(
    ({ data }) => data,
    (error: unknown) => error,
  );
  await once(serverEvents, 'request');
  return { outcome };
}

it('accepts a response that arrives just before the timeout', async () => {
  const { outcome } = await startRequest();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  serverResponse.writeHead(200, JSON_HEADERS).end('{"displayName":"Linh Nguyễn"}');

  expect(await outcome).toEqual({ displayName: 'Linh Nguyễn' });
  expect(jest.getTimerCount()).toBe(0);
});

it('times out after 15 s without a response', async () => {
  const { outcome } = await startRequest();

  jest.advanceTimersByTime(15_000);

  expect(await outcome).toMatchObject({ code: 'requestTimeout', httpStatus: null });
});

it('times out when the body stalls after the headers', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const { outcome } = await startRequest();
  serverResponse.writeHead(200, JSON_HEADERS).write('{');
  await fetchSpy.mock.results[0]?.value;
  fetchSpy.mockRestore();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'requestTimeout' });
});

it('closes the connection when the caller aborts', async () => {
  const abortController = new AbortController();
  const { outcome } = await startRequest({ signal: abortController.signal });

  abortController.abort();
  await once(serverResponse, 'close');

  expect(await outcome).toMatchObject({ code: 'serverUnreachable' });
});

it.each([
  [true, 'serverUnreachable'],
  [false, 'offline'],
])('reports a closed connection with isOnline %s as %s', async (isOnline, expectedCode) => {
  const { outcome } = await startRequest();

  account.network.setOnline(isOnline);
  serverResponse.destroy();

  expect(await outcome).toMatchObject({ code: expectedCode });
});

it('does not treat the page of a captive portal as a success', async () => {
  const { outcome } = await startRequest();

  serverResponse.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>Accept the terms</html>');

  expect(await outcome).toMatchObject({ code: 'unexpectedResponse' });
});

it('keeps the Authorization header that the caller set', async () => {
  await startRequest({ headers: { Authorization: 'Bearer pinned-token' } });

  expect(serverResponse.req.headers.authorization).toBe('Bearer pinned-token');
});
