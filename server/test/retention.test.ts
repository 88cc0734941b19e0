import { describe, expect, it } from 'vitest';

import { startSystemWithUpload, type TestSystem } from './support/test-system.js';

/** An instance runs the task when it starts, and waits for it when it stops. */
async function runRetentionTask(system: TestSystem): Promise<void> {
  const instance = await system.startInstance();
  await instance.stop();
}

async function setFileAge({ pool }: TestSystem, age: string): Promise<void> {
  await pool.query(
    'UPDATE files SET uploaded_at = now() - $1::interval, retention_started_at = now() - $1::interval',
    [age],
  );
}

describe('retention task', () => {
  it.each([
    { age: '6 days 23 hours', expectedStatus: 200 },
    { age: '7 days 1 hour', expectedStatus: 404 },
  ])('makes a download answer $expectedStatus after $age', async ({ age, expectedStatus }) => {
    const { system, sender } = await startSystemWithUpload({ FILE_RETENTION_DAYS: '7' });
    await setFileAge(system, age);

    await runRetentionTask(system);

    await sender.downloadFile().expect(expectedStatus);
  });

  it('counts the period from the latest send', async () => {
    const { system, sender } = await startSystemWithUpload();
    await setFileAge(system, '31 days');
    await sender.sendPackage().expect(202);
    await system.waitUntilQueueEmpty();

    await runRetentionTask(system);

    await sender.downloadFile().expect(200);
  });

  it('keeps an expired file while a queued mail needs it', async () => {
    const { system, sender } = await startSystemWithUpload();
    await system.smtp.stop();
    await sender.sendPackage();
    await setFileAge(system, '31 days');

    await runRetentionTask(system);

    await sender.downloadFile().expect(200);
  });

  it.each([
    { age: '30 minutes', expectedFileCount: 1 },
    { age: '3 hours', expectedFileCount: 0 },
  ])('leaves $expectedFileCount incomplete upload after $age', async ({ age, expectedFileCount }) => {
    const { system } = await startSystemWithUpload();
    await system.pool.query('UPDATE files SET sha256 = NULL');
    await setFileAge(system, age);

    await runRetentionTask(system);

    expect(await system.countRows('files')).toBe(expectedFileCount);
  });

  it.each(['sessions', 'sign_in_tokens'])('deletes expired %s', async (table) => {
    const { system } = await startSystemWithUpload();
    await system.requestSignInCode();
    await system.pool.query(`UPDATE ${table} SET expires_at = now()`);

    await runRetentionTask(system);

    expect(await system.countRows(table)).toBe(0);
  });
});
