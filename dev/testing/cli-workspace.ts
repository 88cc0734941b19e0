import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential } from '@/dev/fakes/test-pki';

import { encodePkcs12File } from './certificate-files';

/** It starts with a hyphen, like an option. */
const PASSWORD = '-secret';

/** A temporary directory for one CLI test. */
export class CliWorkspace {
  readonly directory = mkdtempSync(path.join(os.tmpdir(), 'cachet-cli-'));
  readonly outputPath = path.join(this.directory, 'output.pdf');

  /** Returns the file's path. */
  writeFile(fileName: string, bytes: Uint8Array): string {
    const filePath = path.join(this.directory, fileName);
    writeFileSync(filePath, bytes);
    return filePath;
  }

  /** Returns the arguments that sign `input` to `outputPath` with a test identity. */
  async createSignArguments(input: Uint8Array, options: readonly string[] = []): Promise<string[]> {
    const identityPath = this.writeFile(
      'identity.p12',
      encodePkcs12File(await issueTestCredential(nodeCrypto, {}), PASSWORD),
    );
    const inputPath = this.writeFile('input.pdf', input);
    return ['sign', inputPath, this.outputPath, '--pkcs12', identityPath, '--password', PASSWORD, ...options];
  }

  hasOutput(): boolean {
    return existsSync(this.outputPath);
  }

  readOutput(): Uint8Array {
    return new Uint8Array(readFileSync(this.outputPath));
  }

  removeDirectory(): void {
    rmSync(this.directory, { recursive: true });
  }
}
