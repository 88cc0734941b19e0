import { ensureDevelopmentDatabase } from './database';
import { probePort } from './http-listener';

afterEach(() => {
  jest.restoreAllMocks();
});

describe('ensureDevelopmentDatabase', () => {
  it('names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const closedPort = await probePort();
    jest.replaceProperty(process, 'env', {
      ...process.env,
      DATABASE_URL: `postgres://127.0.0.1:${closedPort}/app`,
    });

    await expect(ensureDevelopmentDatabase()).rejects.toThrow(/is unreachable.*DATABASE_URL/s);
  });
});
