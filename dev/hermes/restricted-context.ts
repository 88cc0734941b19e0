import { createContext, runInContext } from 'node:vm';

import { build } from 'esbuild';

import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } from './runtime-features';

/** Expo's decoder supports no other encoding. */
class Utf8Decoder extends TextDecoder {
  constructor(label?: string, options?: TextDecoderOptions) {
    super(label, options);
    if (this.encoding !== 'utf-8') throw new RangeError(`Unknown encoding: ${this.encoding}`);
  }
}

function createRemovalScript(): string {
  return [
    ...MISSING_GLOBALS.map((name) => `delete globalThis.${name};`),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([owner, names]) =>
      names.map((name) => `delete ${owner}.${name};`),
    ),
    ...Object.entries(MISSING_METHODS).flatMap(([owner, names]) =>
      names.map((name) => `delete globalThis.${owner}?.prototype.${name};`),
    ),
  ].join('\n');
}

/**
 * Bundles `entryPath` with Metro's package resolution and returns its exports, evaluated in a context that
 * has neither Node's globals nor the built-ins that Hermes lacks.
 */
export async function loadInRestrictedContext(entryPath: string): Promise<unknown> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    globalName: 'entryExports',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
  });
  const context = createContext({
    ...{ atob, btoa, clearTimeout, console, queueMicrotask, setImmediate, setTimeout, TextEncoder },
    // Shared with the caller, so that `instanceof` accepts its bytes.
    ...{ ArrayBuffer, Uint8Array },
    process: { env: {} },
    TextDecoder: Utf8Decoder,
  });
  runInContext(`globalThis.window = globalThis.self = globalThis.global = globalThis;`, context);
  runInContext(createRemovalScript(), context);
  return runInContext(`${outputFiles.map(({ text }) => text).join('')}; entryExports`, context);
}
