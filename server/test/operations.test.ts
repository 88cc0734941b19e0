import { Pool } from 'pg';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { createMailer } from '../src/mail/mailer.js';
import { startServer } from '../src/server.js';
import { REQUIRED_ENVIRONMENT } from './support/test-data.js';
import { createTestSchema, migrateSchema } from './support/test-schema.js';
import { startSystemWithUpload, startTestSystem } from './support/test-system.js';

describe('GET /health', () => {
  it('reports a ready instance', async () => {
    const { http } = await startTestSystem();

    await http.get('/health').expect(200, { status: 'ok' });
  });

  it('answers a HEAD request', async () => {
    const { http } = await startTestSystem();

    expect((await http.head('/health')).status).toBe(200);
  });

  it('answers 503 without a database connection', async () => {
    const config = parseConfig(REQUIRED_ENVIRONMENT);
    const pool = new Pool();
    await pool.end();
    const app = createApp({ config, pool, mailer: createMailer(config), logger: createLogger('silent') });

    await supertest(app).get('/health').expect(503);
  });
});

describe('database', () => {
  it('must be migrated before the server starts', async () => {
    const { databaseUrl, schemaName } = await createTestSchema();
    await migrateSchema(databaseUrl, schemaName, 'down');
    const config = parseConfig({ ...REQUIRED_ENVIRONMENT, DATABASE_URL: databaseUrl });

    await expect(startServer(config, createLogger('silent'))).rejects.toThrow('npm run migrate');
  });

  it('is reconnected after it closes every connection', async () => {
    const { system, sender } = await startSystemWithUpload();

    await system.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE application_name = current_setting('application_name') AND pid <> pg_backend_pid()`,
    );

    await expect.poll(async () => (await sender.sendPackage()).status).toBe(202);
    await system.waitUntilQueueEmpty();
    expect(system.smtp.mails).toHaveLength(1);
  });
});

describe('error responses', () => {
  it.each(['{"email":', '{}', '{"email":7}', `{"email":"${'a'.repeat(200_000)}"}`])(
    'report invalid body %# as invalidRequest',
    async (body) => {
      const { http } = await startTestSystem();

      const response = await http.post('/auth/link').type('json').send(body);

      expect(response).toMatchObject({ status: 400, body: { code: 'invalidRequest' } });
    },
  );

  it('report a package id that is not a UUID as invalidRequest', async () => {
    const { http } = await (await startTestSystem()).signIn();

    expect(await http.get('/packages/1/file')).toMatchObject({
      status: 400,
      body: { code: 'invalidRequest' },
    });
  });

  it('report an unknown route as notFound', async () => {
    const { http } = await startTestSystem();

    expect(await http.get('/unknown')).toMatchObject({ status: 404, body: { code: 'notFound' } });
  });
});

describe('CORS', () => {
  const origin = 'https://preview.example';

  it.each([
    { CORS_ORIGINS: '', expectedHeader: undefined },
    { CORS_ORIGINS: 'https://other.example', expectedHeader: undefined },
    { CORS_ORIGINS: `https://other.example, ${origin}`, expectedHeader: origin },
  ])(
    'allows $expectedHeader when CORS_ORIGINS is $CORS_ORIGINS',
    async ({ CORS_ORIGINS, expectedHeader }) => {
      const { http } = await startTestSystem({ CORS_ORIGINS });

      const response = await http.options('/me').set('Origin', origin);

      expect(response.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
    },
  );
});

describe('log', () => {
  it('holds no tokens', async () => {
    const system = await startTestSystem();
    const token = (await system.requestSignInCode()).replaceAll('-', '');
    await system.http.get('/links/sign-in').query({ token });
    await system.http.post('/auth/verify').send({ token });
    const user = await system.signIn();
    await user.http.get('/me');
    await system.instance.stop();

    const log = system.instance.logLines.join('');

    expect(log).toContain('"path":"/links/sign-in"');
    expect(log).not.toContain(token);
    expect(log).not.toContain(user.sessionToken);
  });

  it('holds no document contents, even from a database error that quotes a row', async () => {
    const { system, sender } = await startSystemWithUpload();
    await system.pool.query('ALTER TABLE mail_queue ADD CHECK (false)');

    await sender.sendPackage({ title: 'Medical waiver' }).expect(500);

    const log = system.instance.logLines.join('');
    expect(log).toContain('violates check constraint');
    expect(log).not.toContain('Medical waiver');
  });
});
