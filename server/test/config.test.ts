import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { describe, expect, it } from 'vitest';

import { parseConfig } from '../src/config.js';
import { REQUIRED_ENVIRONMENT } from './support/test-data.js';

describe('parseConfig', () => {
  it('names every missing variable', () => {
    expect(() => parseConfig({})).toThrow(
      /DATABASE_URL.*SMTP_URL.*PUBLIC_URL.*MAIL_FROM_EMAIL.*BILLING_CONTACT/s,
    );
  });

  it.each([
    ['SMTP_URL', 'https://smtp.example'],
    ['FILE_RETENTION_DAYS', '0'],
    ['MAX_ATTACHMENT_BYTES', '10MB'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_ENVIRONMENT, [name]: value })).toThrow(name);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    const config = parseConfig({ ...REQUIRED_ENVIRONMENT, PUBLIC_URL: 'https://example.gov/sign/' });

    expect(config.PUBLIC_URL).toBe('https://example.gov/sign');
  });
});

describe('.env.example', () => {
  const exampleEnvironment = parseEnv(readFileSync('.env.example', 'utf8'));
  const defaultConfig = parseConfig(REQUIRED_ENVIRONMENT);

  it('lists every variable', () => {
    expect(Object.keys(exampleEnvironment).sort()).toEqual(Object.keys(defaultConfig).sort());
  });

  it('shows the defaults of the optional variables', () => {
    expect(parseConfig({ ...exampleEnvironment, ...REQUIRED_ENVIRONMENT })).toEqual(defaultConfig);
  });
});
