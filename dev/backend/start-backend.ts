import { startMailInbox } from '@/dev/mail-inbox/start-mail-inbox';

import { stopProcess } from './child-process';
import { createCleanupStack } from './cleanup-stack';
import { createTemporaryDatabase } from './database';
import { probePort, LOOPBACK_HOST } from './http-listener';
import {
  assertServerPackagesInstalled,
  startServerProcess,
  type ServerProcessOptions,
} from './server-process';

export interface Backend {
  apiUrl: string;
  inboxUrl: string;
  smtpUrl: string;
  databaseUrl: string;
  serverProcessId: number | undefined;
  /** Stops the server and the inbox, and drops the database. */
  stop: () => Promise<void>;
}

/** Starts the real server and an SMTP inbox on free loopback ports, with a temporary database. */
export async function startBackend(
  options: Pick<ServerProcessOptions, 'environment' | 'useProductionBuild'> = {},
): Promise<Backend> {
  assertServerPackagesInstalled();
  const cleanupStack = createCleanupStack();
  try {
    const database = await createTemporaryDatabase();
    cleanupStack.add(database.drop);
    const inbox = await startMailInbox();
    cleanupStack.add(inbox.stop);
    const connections = { databaseUrl: database.url, smtpUrl: inbox.smtpUrl };
    const address = { host: LOOPBACK_HOST, port: await probePort() };
    const server = await startServerProcess({ ...options, ...connections, address });
    cleanupStack.add(() => stopProcess(server.process));
    return {
      ...connections,
      apiUrl: server.url,
      inboxUrl: inbox.url,
      serverProcessId: server.process.pid,
      stop: cleanupStack.runAll,
    };
  } catch (error) {
    await cleanupStack.runAll();
    throw error;
  }
}
