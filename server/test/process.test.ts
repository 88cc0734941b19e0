import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

import { describe, expect, it, onTestFinished } from 'vitest';

import { startSystemWithUpload } from './support/test-system.js';

/** Starts the server as a process, and resolves while it waits for the SMTP server to accept a mail. */
async function startProcessWithDeliveryInProgress() {
  const { system, sender } = await startSystemWithUpload();
  await system.smtp.stop();
  await sender.sendPackage().expect(202);
  await system.instance.stop();

  const delivery = new EventEmitter();
  system.smtp.beforeAccept = async () => {
    delivery.emit('started');
    await once(delivery, 'accepted');
  };
  await system.smtp.start();

  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: system.environment,
  });
  onTestFinished(() => void serverProcess.kill('SIGKILL'));
  let output = '';
  serverProcess.stdout.setEncoding('utf8').on('data', (text: string) => (output += text));
  await once(delivery, 'started');
  return { system, serverProcess, getOutput: () => output, acceptMail: () => delivery.emit('accepted') };
}

describe('server process', () => {
  it('finishes the delivery in progress after SIGTERM, then exits with code 0', async () => {
    const { system, serverProcess, getOutput, acceptMail } = await startProcessWithDeliveryInProgress();

    serverProcess.kill('SIGTERM');
    await expect.poll(getOutput).toContain('shutdown started');
    acceptMail();

    await expect.poll(() => serverProcess.exitCode).toBe(0);
    expect(await system.countRows('mail_queue')).toBe(0);
  });

  it('leaves its delivery in progress to another instance after SIGKILL', async () => {
    const { system, serverProcess } = await startProcessWithDeliveryInProgress();

    serverProcess.kill('SIGKILL');
    system.smtp.beforeAccept = () => Promise.resolve();
    await system.startInstance();

    await system.waitUntilQueueEmpty();
    expect(system.smtp.mails).toHaveLength(1);
  });
});
