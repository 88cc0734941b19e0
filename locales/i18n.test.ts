import { i18n } from './i18n';

// Hermes has no Intl.PluralRules. Jest gives each test file its own globals.
Reflect.deleteProperty(Intl, 'PluralRules');

it.each([
  [0, '0 pages'],
  [1, '1 page'],
  [2, '2 pages'],
])('selects the plural form for %i without Intl.PluralRules', (count, expectedText) => {
  const defaultValues = { defaultValue: '{{count}} pages', defaultValue_one: '{{count}} page' };

  expect(i18n.t('pageCount', { ...defaultValues, count })).toBe(expectedText);
});

it('interpolates user text verbatim', () => {
  const label = '<b>O’Neil & Co</b> $t(common.back) $&';

  expect(i18n.t('navigation.tabWithBadge', { label, count: 2 })).toBe(`${label}, 2 unsent`);
});
