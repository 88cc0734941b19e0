import { doesCertificateMatchPerson } from './certificate-match';

it('matches by email address without regard to case', () => {
  const certificate = { displayName: 'Records Office', emailAddresses: ['Alex.Kim@Example.gov'] };

  expect(doesCertificateMatchPerson(certificate, { name: 'Alex Kim', email: 'alex.kim@example.gov' })).toBe(
    true,
  );
});

it.each([
  ['Alex J. Kim', 'Alex Kim', true],
  ['Alex J. Kim', 'SGT Alex Kim', true],
  ['Alex Kim Jr.', 'Kim, Alex', true],
  ['ALEX KIM (Affiliate)', 'Dr. Alex Kim', true],
  ['Lukasz Nguyen', 'Łukasz Nguyễn', true],
  ['Sean Obrien', 'Seán O’Brien', true],
  ['Ярослав', 'ярослав', true],
  ['Alex J. Kim', 'Jordan Kim', false],
  ['Alex J. Kim', 'Kim', false],
  ['Mary Ann Smith', 'Mary Ann Jones', false],
  ['', '', false],
])('compares the certificate name %j with %j: %s', (displayName, name, expected) => {
  const certificate = { displayName, emailAddresses: [] };

  expect(doesCertificateMatchPerson(certificate, { name, email: 'signer@example.gov' })).toBe(expected);
});
