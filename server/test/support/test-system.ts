import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';
import { z } from 'zod';

import { parseConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createTestClient } from './test-client.js';
import { createPdfBytes, getSha256, REQUIRED_ENVIRONMENT, SENDER_EMAIL } from './test-data.js';
import { createTestSchema } from './test-schema.js';
import { TestSmtpServer } from './test-smtp-server.js';

async function startTestInstance(environment: NodeJS.ProcessEnv) {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const server = await startServer(parseConfig(environment), logger);
  let stopResult: Promise<void> | undefined;
  const stop = () => (stopResult ??= server.stop());
  onTestFinished(stop);
  return { url: `http://127.0.0.1:${server.port}`, port: server.port, logLines, stop };
}

/** Starts one server instance with its own schema and SMTP server. All of them end with the current test. */
export async function startTestSystem(environmentOverrides: NodeJS.ProcessEnv = {}) {
  const { databaseUrl, pool } = await createTestSchema();
  const smtp = new TestSmtpServer();
  await smtp.start();
  onTestFinished(() => smtp.stop());

  const environment = {
    ...REQUIRED_ENVIRONMENT,
    PORT: '0',
    DATABASE_URL: databaseUrl,
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    MAIL_RETRY_DELAY_SECONDS: '0.01',
    ...environmentOverrides,
  };
  const instance = await startTestInstance(environment);
  const http = supertest(instance.url);

  async function requestSignInCode(email = SENDER_EMAIL): Promise<string> {
    await http.post('/auth/link').send({ email }).expect(204);
    return z.string().parse(smtp.takeMailTo(email).text?.match(/^\w{4}-\w{4}-\w{4}$/m)?.[0]);
  }

  async function signIn(email = SENDER_EMAIL) {
    const token = await requestSignInCode(email);
    const response = await http.post('/auth/verify').send({ token }).expect(200);
    const { sessionToken } = z.object({ sessionToken: z.string() }).parse(response.body);
    return createTestClient(instance.url, sessionToken);
  }

  /** `source` is a table name, optionally followed by a WHERE clause. */
  async function countRows(source: string): Promise<number> {
    return (await pool.query(`SELECT FROM ${source}`)).rows.length;
  }

  return {
    pool,
    smtp,
    environment,
    instance,
    http,
    requestSignInCode,
    signIn,
    countRows,
    startInstance: () => startTestInstance(environment),
    waitUntilQueueEmpty: () => expect.poll(() => countRows('mail_queue')).toBe(0),
  };
}

export type TestSystem = Awaited<ReturnType<typeof startTestSystem>>;

/** Starts a system in which SENDER_EMAIL has uploaded one version of PACKAGE_ID. */
export async function startSystemWithUpload(environmentOverrides?: NodeJS.ProcessEnv) {
  const system = await startTestSystem(environmentOverrides);
  const sender = await system.signIn();
  const pdfBytes = createPdfBytes(600_000);
  await sender.uploadFile(pdfBytes).expect(200);
  return { system, sender, pdfBytes, sha256: getSha256(pdfBytes) };
}

export async function expireTrials({ pool }: TestSystem): Promise<void> {
  await pool.query(`UPDATE users SET trial_started_at = now() - interval '31 days'`);
}
