import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { findMissingFeatures } from '@/dev/hermes/find-missing-features';

import { runExpo } from './run-expo';

const EXPORT_TIMEOUT_MS = 1_800_000;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cachet-sign-bundles-'));

/**
 * Reviewed references to features that a phone lacks. Each is behind a feature test, in a function that the
 * app never calls, or a library's own method that has a built-in's name.
 */
const ALLOWED_REFERENCES = {
  '@babel/runtime': ['regeneratorRuntime'],
  '@pdf-lib/fontkit': ['Atomics', 'SharedArrayBuffer'],
  '@pdf-lib/upng': ['UZIP'],
  '@xmldom/xmldom': ['java'],
  buffer: ['SharedArrayBuffer'],
  fflate: ['Worker', 'postMessage'],
  'get-intrinsic': ['Atomics', 'FinalizationRegistry', 'Float16Array', 'SharedArrayBuffer'],
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.PluralRules', 'Intl.RelativeTimeFormat'],
  'is-callable': ['document'],
  'node-forge': [
    'Buffer',
    'MutationObserver',
    'QuotaExceededError',
    'Worker',
    'document',
    'jQuery',
    'localStorage',
    'toHex',
  ],
  react: ['reportError'],
  'react-hook-form': ['FileList', 'HTMLElement', 'HTMLFormElement', 'crypto'],
  'regenerator-runtime': ['regeneratorRuntime'],
  scheduler: ['MessageChannel', 'nativeRuntimeScheduler'],
  tslib: ['AsyncIterator', 'Iterator', 'SuppressedError'],
  util: ['SharedArrayBuffer'],
  'whatwg-url-minimum': ['Iterator'],
  zod: ['intersection', 'union'],
};

function readBundleFile(platform: string, extension: '.js' | '.map'): string {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${bundleDirectory} has no ${extension} file`);
  return readFileSync(path.join(bundleDirectory, fileName), 'utf8');
}

/** Returns the path of each module in the bundle, relative to the repository and with a leading slash. */
function listBundledModules(platform: string): string[] {
  return sourceMapSchema.parse(JSON.parse(readBundleFile(platform, '.map'))).sources;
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

  it('uses no global or built-in method that Hermes and Expo lack', () => {
    const references = findMissingFeatures(readBundleFile(platform, '.js'), readBundleFile(platform, '.map'));

    expect(references).toEqual(ALLOWED_REFERENCES);
  });

  it('contains no library of the browser preview', () => {
    const previewLibraryPattern = /node_modules\/(react-native-web|pdfjs-dist|idb-keyval)\//;

    expect(listBundledModules(platform).filter((name) => previewLibraryPattern.test(name))).toEqual([]);
  });
});
