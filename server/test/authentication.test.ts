import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import { PACKAGE_ID, RECIPIENT_EMAIL } from './support/test-data.js';
import { startTestSystem, type TestSystem } from './support/test-system.js';

interface Operation {
  method: string;
  path: string;
  isPublic: boolean;
}

/** Passes the validation of every operation that takes JSON. */
const JSON_BODY = JSON.stringify({ displayName: 'Dana', recipients: [RECIPIENT_EMAIL], planId: 'annual' });

function readOperations(): Operation[] {
  const documentSchema = z.object({ paths: z.record(z.string(), z.record(z.string(), z.unknown())) });
  const publicOperationSchema = z.object({ security: z.tuple([]) });
  const { paths } = documentSchema.parse(parseYaml(readFileSync('openapi.yaml', 'utf8')));
  return Object.entries(paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem)
      .filter(([key]) => key !== 'parameters')
      .map(([method, operation]) => ({
        method: method.toUpperCase(),
        path,
        isPublic: publicOperationSchema.safeParse(operation).success,
      })),
  );
}

async function callOperation(
  system: TestSystem,
  { method, path }: Operation,
  headers: Record<string, string>,
) {
  const type = method === 'PUT' ? 'application/pdf' : 'application/json';
  const body = ['GET', 'DELETE'].includes(method) ? undefined : new Blob([JSON_BODY], { type });
  const response = await fetch(system.instance.url + path.replace('{id}', PACKAGE_ID), {
    method,
    headers,
    body,
  });
  const responseBody: unknown = await response.json();
  return { status: response.status, body: responseBody };
}

const operations = readOperations();

it('leaves only health, sign-in and the link pages public', () => {
  const publicPaths = operations.filter(({ isPublic }) => isPublic).map(({ path }) => path);

  expect(publicPaths).toEqual(['/health', '/auth/link', '/auth/verify', '/links/sign-in', '/links/download']);
});

describe.each(operations.filter(({ isPublic }) => !isPublic))('$method $path', (operation) => {
  const unauthorized = { status: 401, body: { code: 'unauthorized' } };

  it('refuses a request without a session', async () => {
    const system = await startTestSystem();

    expect(await callOperation(system, operation, {})).toMatchObject(unauthorized);
  });

  it('refuses an expired session', async () => {
    const system = await startTestSystem();
    const { sessionToken } = await system.signIn();
    await system.pool.query('UPDATE sessions SET expires_at = now()');

    const response = await callOperation(system, operation, { Authorization: `Bearer ${sessionToken}` });

    expect(response).toMatchObject(unauthorized);
  });
});
