import { spawn, type ChildProcess } from 'node:child_process';

import { stopProcess } from '@/dev/backend/child-process';
import type { CleanupStack } from '@/dev/backend/cleanup-stack';
import { LOOPBACK_HOST, startHttpListener } from '@/dev/backend/http-listener';
import { startServerProcess } from '@/dev/backend/server-process';
import { createFakeApi } from '@/dev/fake-api/create-fake-api';
import { findSignInCode, type InboxMail } from '@/dev/mail-inbox/inbox-client';
import { startMailInbox } from '@/dev/mail-inbox/start-mail-inbox';

import type { Ports } from './ports';

export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

function logMail(ports: Ports, mail: InboxMail): void {
  const code = findSignInCode(mail);
  const summary = code ? `sign-in code ${code}` : mail.subject;
  console.log(`Mail to ${mail.to}: ${summary} (${getLocalUrl(ports.MAIL_INBOX_PORT)}/mails/${mail.id})`);
}

/** Starts the mail inbox, the fake API and the server. Returns the server's process. */
export async function startApiServices(
  cleanupStack: CleanupStack,
  host: string,
  ports: Ports,
  databaseUrl: string,
): Promise<ChildProcess> {
  const inbox = await startMailInbox({
    address: { host, port: ports.MAIL_INBOX_PORT },
    onMail: (mail) => logMail(ports, mail),
  });
  cleanupStack.add(inbox.stop);

  const fakeApi = await startHttpListener(createFakeApi(inbox.addMail), { host, port: ports.FAKE_API_PORT });
  cleanupStack.add(fakeApi.stop);

  const server = await startServerProcess({
    address: { host, port: ports.API_PORT },
    databaseUrl,
    smtpUrl: inbox.smtpUrl,
  });
  cleanupStack.add(() => stopProcess(server.process));
  return server.process;
}

/** Starts one Metro for the browser preview and one for a development build. Returns their processes. */
export function startBundlers(cleanupStack: CleanupStack, host: string, ports: Ports): ChildProcess[] {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const environment = {
    ...process.env,
    EXPO_PUBLIC_API_URL: getLocalUrl(ports.API_PORT),
    EXPO_PUBLIC_FAKE_API_URL: getLocalUrl(ports.FAKE_API_PORT),
    EXPO_PUBLIC_MAIL_INBOX_URL: getLocalUrl(ports.MAIL_INBOX_PORT),
  };

  function startExpo(expoArguments: string[], stdio: 'inherit' | 'pipe'): ChildProcess {
    const nodeArguments = [require.resolve('expo/bin/cli'), 'start', ...expoArguments, hostOption];
    const expoProcess = spawn(process.execPath, nodeArguments, {
      env: environment,
      stdio: [stdio, stdio, 'inherit'],
    });
    expoProcess.stdout?.pipe(process.stdout);
    cleanupStack.add(() => stopProcess(expoProcess));
    return expoProcess;
  }

  // Only one process can own the terminal: the device's, for its QR code and key commands.
  return [
    startExpo(['dev/preview', '--port', String(ports.PREVIEW_PORT)], 'pipe'),
    startExpo(['dev/device', '--dev-client', '--port', String(ports.METRO_PORT)], 'inherit'),
  ];
}
