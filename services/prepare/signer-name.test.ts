import { buildLayout } from '@/dev/testing/layout-builders';

import { withShortName } from './signer-name';

function listShortNames(fullNames: string[]): string[] {
  const { signers } = buildLayout([], fullNames);
  return signers.map((signer) => withShortName(signer, signers).shortName);
}

describe('withShortName', () => {
  it('uses the first word of a name', () => {
    expect(listShortNames(['Dana Reyes', 'Kim, Alex J.'])).toEqual(['Dana', 'Kim']);
  });

  it('keeps a name that starts with a rank or title', () => {
    expect(listShortNames(['SSgt Dana Reyes', 'Dr. Kim'])).toEqual(['SSgt Dana Reyes', 'Dr. Kim']);
  });

  it('keeps the names of signers who share a first name', () => {
    expect(listShortNames(['Dana Reyes', 'Dana Whitfield'])).toEqual(['Dana Reyes', 'Dana Whitfield']);
  });
});
