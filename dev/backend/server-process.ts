import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { hasExited, stopProcess } from './child-process';
import { LOOPBACK_HOST, type ListenAddress } from './http-listener';
import { waitUntil } from './wait-until';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Test logins sign in far more often than the production rate limits allow. */
const DEVELOPMENT_ENVIRONMENT = {
  MAIL_FROM_EMAIL: 'no-reply@cachet-sign.example',
  BILLING_CONTACT_EMAIL: 'billing@cachet-sign.example',
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'warn',
  SIGN_IN_LINKS_PER_EMAIL: '10000',
  SIGN_IN_REQUESTS_PER_IP: '100000',
};

export interface ServerProcessOptions {
  address: ListenAddress;
  databaseUrl: string;
  smtpUrl: string;
  /** Overrides any variable of server/.env.example. */
  environment?: Record<string, string>;
  /** Compiles the server and runs dist/ without its log output, instead of running the TypeScript sources. */
  useProductionBuild?: boolean;
}

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/tsx'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
}

async function runServerScript(scriptName: string, environment: NodeJS.ProcessEnv): Promise<void> {
  await promisify(execFile)('npm', ['run', scriptName], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    shell: process.platform === 'win32',
  });
}

/** Runs the operator's `npm run orders` from the TypeScript sources. */
export async function runOrdersCommand(databaseUrl: string, commandArguments: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/orders-cli.ts', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

async function waitUntilHealthy(serverProcess: ChildProcess, url: string): Promise<void> {
  await waitUntil(`${url}/health`, () => {
    if (hasExited(serverProcess)) throw new Error('The server exited during start-up');
    return fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    );
  });
}

/** Migrates the database, starts the server, and resolves once it is healthy. */
export async function startServerProcess(
  options: ServerProcessOptions,
): Promise<{ url: string; process: ChildProcess }> {
  const { address, databaseUrl, smtpUrl, useProductionBuild = false } = options;
  const url = `http://${LOOPBACK_HOST}:${address.port}`;
  const environment = {
    ...DEVELOPMENT_ENVIRONMENT,
    PUBLIC_URL: url,
    ...process.env,
    HOST: address.host,
    PORT: String(address.port),
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    ...options.environment,
  };
  await runServerScript('migrate', environment);
  if (useProductionBuild) await runServerScript('build', environment);

  const nodeArguments = useProductionBuild ? ['dist/main.js'] : ['--import', 'tsx', 'src/main.ts'];
  const serverProcess = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', useProductionBuild ? 'ignore' : 'inherit', 'inherit'],
  });
  try {
    await waitUntilHealthy(serverProcess, url);
  } catch (error) {
    await stopProcess(serverProcess);
    throw error;
  }
  return { url, process: serverProcess };
}
