import { getShortName } from './signer-name';

describe('getShortName', () => {
  it.each([
    ['Dana Reyes', 'Dana'],
    ['Reyes, Dana M.', 'Reyes'],
    ['SSgt Dana Reyes', 'SSgt Dana Reyes'],
    ['Dr. Kim', 'Dr. Kim'],
  ])('returns for %p: %p', (fullName, expectedName) => {
    expect(getShortName(fullName)).toBe(expectedName);
  });
});
