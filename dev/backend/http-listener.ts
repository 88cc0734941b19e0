import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface ListenAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface HttpListener {
  port: number;
  url: string;
  stop: () => Promise<void>;
}

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('server is not listening on a TCP port');
  return address.port;
}

export async function startHttpListener(
  handleRequest: RequestListener,
  address: ListenAddress = { host: LOOPBACK_HOST, port: 0 },
): Promise<HttpListener> {
  const server = createServer(handleRequest).listen(address);
  await once(server, 'listening');
  const port = getListeningPort(server);
  return {
    port,
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Binds and releases `address`, by default any free loopback port, and returns the port. */
export async function probePort(address?: ListenAddress): Promise<number> {
  const listener = await startHttpListener((_request, response) => response.end(), address);
  await listener.stop();
  return listener.port;
}
