import { suggestInitials } from './initials';

it.each([
  ['Dana R. Whitfield', 'DRW'],
  ['Whitfield, Dana R.', 'DRW'],
  ['Martin King, Jr.', 'MK'],
  ['María del Carmen de la Cruz', 'MC'],
  [' ярослав  коваль ', 'ЯК'],
  ['Émile Zola'.normalize('NFD'), 'ÉZ'],
  ['1LT Sam Lee', 'SL'],
])('suggests the initials of "%s" as %s', (name, expectedInitials) => {
  expect(suggestInitials(name)).toBe(expectedInitials);
});
