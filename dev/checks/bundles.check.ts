import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './run-expo';

const EXPORT_TIMEOUT_MS = 600_000;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cachet-sign-bundles-'));

/** Returns the path of each module in the bundle, relative to the repository and with a leading slash. */
function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => readFileSync(path.join(bundleDirectory, name), 'utf8'))
    .flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources);
}

beforeAll(() => {
  // The Hermes compiler has no Linux Arm build, hence --no-bytecode.
  runExpo(['export', '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  it('contains the entry point, the routes and the native adapters', () => {
    expect(listBundledModules(platform)).toEqual(
      expect.arrayContaining([
        '/index.ts',
        '/app/_layout.tsx',
        '/app/+native-intent.ts',
        '/native/file-system.ts',
      ]),
    );
  });

  it('contains nothing from dev/, e2e/ or server/', () => {
    expect(listBundledModules(platform).filter((name) => /^\/(dev|e2e|server)\//.test(name))).toEqual([]);
  });

  it('contains no library of the browser preview', () => {
    const previewLibraryPattern = /node_modules\/(react-native-web|pdfjs-dist|idb-keyval)\//;

    expect(listBundledModules(platform).filter((name) => previewLibraryPattern.test(name))).toEqual([]);
  });
});
