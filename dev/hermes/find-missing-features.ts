import { SourceMap, type SourceMapPayload } from 'node:module';

import { Linter } from 'eslint';

import {
  MISSING_GLOBALS,
  MISSING_METHODS,
  MISSING_STATIC_MEMBERS,
  PLATFORM_GLOBALS,
} from './runtime-features';

/** Metro starts each module of an unminified bundle on a new line. */
const MODULE_START_PATTERN = /^(?=__d\(|__r\()/m;
/** These packages are written for Hermes, and define the platform's globals. */
const PLATFORM_PACKAGE_PATTERN = /react-native|^@?expo|^metro/;

const LINT_CONFIG: Linter.Config = {
  languageOptions: {
    sourceType: 'script',
    globals: {
      // Metro's module wrapper, and the function that a UMD wrapper tests for.
      __d: 'readonly',
      define: 'readonly',
      ...Object.fromEntries(PLATFORM_GLOBALS.map((name) => [name, 'readonly'])),
      ...Object.fromEntries(MISSING_GLOBALS.map((name) => [name, 'off'])),
    },
  },
  rules: {
    'no-undef': 'error',
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property })),
      ),
      ...[...new Set(Object.values(MISSING_METHODS).flat())].map((property) => ({ property })),
    ],
  },
};

const linter = new Linter();
/** The iOS and Android bundles share most modules. */
const namesByCode = new Map<string, string[]>();

function findMissingNames(moduleText: string): string[] {
  const code = moduleText.replace(/,\d+,\[[^\]]*\]\);\s*$/, ');');
  const names =
    namesByCode.get(code) ??
    linter
      .verify(code, LINT_CONFIG, { allowInlineConfig: false })
      .map(({ message }) => /^'(.+?)'/.exec(message)?.[1] ?? message);
  namesByCode.set(code, names);
  return names;
}

/** Returns the globals and built-in members that `bundle` names and a phone lacks, by package or app file. */
export function findMissingFeatures(bundle: string, sourceMapText: string): Record<string, string[]> {
  const sourceMap = new SourceMap(JSON.parse(sourceMapText) as SourceMapPayload);
  const namesByOwner: Record<string, string[]> = {};
  let endLineIndex = 0;
  for (const moduleText of bundle.split(MODULE_START_PATTERN)) {
    endLineIndex += moduleText.split('\n').length - 1;
    const entry = sourceMap.findEntry(endLineIndex - 1, 0);
    const sourcePath = 'originalSource' in entry ? entry.originalSource : '';
    const owner = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? sourcePath;
    if (!moduleText.startsWith('__d(') || PLATFORM_PACKAGE_PATTERN.test(owner)) continue;
    const names = new Set([...(namesByOwner[owner] ?? []), ...findMissingNames(moduleText)]);
    if (names.size > 0) namesByOwner[owner] = [...names].sort();
  }
  return namesByOwner;
}
