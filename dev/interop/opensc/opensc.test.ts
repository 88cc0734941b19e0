import { execFileSync } from 'node:child_process';
import { verify, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { TEST_PIN } from '@/dev/fakes/card/card-profiles';

const SCRIPT_PATH = path.join(__dirname, 'sign-with-opensc.sh');
const SCRIPT_TIMEOUT_MS = 100_000;
const MESSAGE = Buffer.from('Signed through OpenSC');

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'cachet-opensc-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

it.each([
  ['cac', 'SHA256-RSA-PKCS', 'sha256'],
  ['piv', 'SHA256-RSA-PKCS', 'sha256'],
  ['securityKey', 'ECDSA-SHA256', 'sha256'],
  ['pivEc', 'ECDSA-SHA384', 'sha384'],
])('OpenSC reads the simulated %s card and signs with it', (profileName, mechanism, digestAlgorithm) => {
  writeFileSync(path.join(directory, 'message'), MESSAGE);

  execFileSync('bash', [SCRIPT_PATH, profileName, TEST_PIN, mechanism, directory], {
    stdio: 'pipe',
    timeout: SCRIPT_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });

  const { publicKey } = new X509Certificate(readFileSync(path.join(directory, 'certificate.pem')));
  expect(verify(digestAlgorithm, MESSAGE, publicKey, readFileSync(path.join(directory, 'signature')))).toBe(
    true,
  );
});
