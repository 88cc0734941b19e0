import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  // Hermes lacks Intl.PluralRules. i18next then selects `_one` for 1 and `_other` otherwise, which is the
  // English rule. A language with other plural forms needs a polyfill.
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Translations are rendered by Text, never as HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();
