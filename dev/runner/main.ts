import { parseArgs } from 'node:util';

import { waitForExit } from '@/dev/backend/child-process';
import { createCleanupStack, type CleanupStack } from '@/dev/backend/cleanup-stack';
import { ensureDevelopmentDatabase } from '@/dev/backend/database';
import { LOOPBACK_HOST } from '@/dev/backend/http-listener';
import { assertServerPackagesInstalled } from '@/dev/backend/server-process';

import { getAvailablePorts, type Ports } from './ports';
import { getLocalUrl, startApiServices, startBundlers } from './start-services';

const ALL_INTERFACES_HOST = '0.0.0.0';

/** The inbox serves sign-in codes and documents without authentication, so network access is opt-in. */
function getListeningHost(): string {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  return values.lan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
}

function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve));
}

function printAddresses(host: string, ports: Ports): void {
  const accessNotice =
    host === LOOPBACK_HOST
      ? 'Only this computer can connect. For a phone, run: npm run dev -- --lan'
      : 'Anyone on this network can connect, and can read the mail inbox.';
  console.log(`
Cachet Sign is running. Press Ctrl-C to stop.

  Browser preview   ${getLocalUrl(ports.PREVIEW_PORT)}  (the first load builds the bundle)
  Metro for a phone ${getLocalUrl(ports.METRO_PORT)}
  API               ${getLocalUrl(ports.API_PORT)}
  Fake API          ${getLocalUrl(ports.FAKE_API_PORT)}
  Mail inbox        ${getLocalUrl(ports.MAIL_INBOX_PORT)}/mails

${accessNotice}
`);
}

/** Resolves on a stop signal, or when any child process exits. */
async function runDevelopmentEnvironment(cleanupStack: CleanupStack): Promise<void> {
  const stopSignal = waitForStopSignal();
  const host = getListeningHost();
  assertServerPackagesInstalled();
  const databaseUrl = await ensureDevelopmentDatabase();
  const ports = await getAvailablePorts(host);

  console.log('Migrating the database and starting the server…');
  const childProcesses = [
    await startApiServices(cleanupStack, host, ports, databaseUrl),
    ...startBundlers(cleanupStack, host, ports),
  ];
  printAddresses(host, ports);

  await Promise.race([stopSignal, ...childProcesses.map(waitForExit)]);
  for (const { exitCode, spawnargs } of childProcesses) {
    if (exitCode) throw new Error(`"${spawnargs.join(' ')}" exited with code ${exitCode}.`);
  }
}

const cleanupStack = createCleanupStack();
void runDevelopmentEnvironment(cleanupStack)
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  })
  .then(cleanupStack.runAll);
