/** ECMAScript globals that Hermes lacks. */
export const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'SuppressedError',
  'WebAssembly',
];

/** Static members that Hermes lacks, or that only some of its versions have. */
export const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Error: ['isError'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

/** Prototype methods that Hermes or React Native's polyfill lacks, or that only some versions have. */
export const MISSING_METHODS = {
  AbortSignal: ['throwIfAborted'],
  Array: ['toSorted'],
  Map: ['getOrInsert', 'getOrInsertComputed'],
  Set: [
    'difference',
    'intersection',
    'isDisjointFrom',
    'isSubsetOf',
    'isSupersetOf',
    'symmetricDifference',
    'union',
  ],
  String: ['isWellFormed', 'toWellFormed'],
  Uint8Array: ['toBase64', 'toHex', 'toSorted'],
};

/** The globals that Hermes, React Native and Expo add to ECMAScript's. */
export const PLATFORM_GLOBALS = [
  ...['global', 'navigator', 'process', 'self', 'window'],
  ...['clearImmediate', 'clearInterval', 'clearTimeout', 'setImmediate', 'setInterval', 'setTimeout'],
  ...['cancelAnimationFrame', 'performance', 'queueMicrotask', 'requestAnimationFrame'],
  ...['atob', 'btoa', 'console', 'structuredClone', 'TextDecoder', 'TextEncoder'],
  ...['AbortController', 'AbortSignal', 'DOMException', 'URL', 'URLSearchParams'],
  ...['fetch', 'FormData', 'Headers', 'Request', 'Response', 'XMLHttpRequest'],
  ...['Blob', 'File', 'FileReader'],
];
