import { buildLayout } from '@/dev/testing/layout-builders';

import { listRecentSigners, suggestSigners } from './signer-suggestions';

const DANA = { name: 'Dana Reyes', email: 'dana@example.gov' };
const ALEX = { name: 'Alex Kim', email: 'akim@example.gov' };

describe('listRecentSigners', () => {
  it('lists the user, then each signer once, the most recent first', () => {
    const people = listRecentSigners(DANA, [
      { ...buildLayout([], ['kai', 'sam']), updatedAt: '2027-01-01T00:00:00.000Z' },
      { ...buildLayout([], ['dana', 'sam']), updatedAt: '2027-01-05T00:00:00.000Z' },
    ]);

    expect(people.map(({ name }) => name)).toEqual(['Dana Reyes', 'sam', 'kai']);
  });
});

describe('suggestSigners', () => {
  it('leaves out a current signer, whatever the case of the email', () => {
    expect(
      suggestSigners([DANA, ALEX], [{ ...DANA, email: 'DANA@example.gov' }], { name: '', email: '' }),
    ).toEqual([ALEX]);
  });

  it('matches the typed words in any order', () => {
    expect(suggestSigners([DANA, ALEX], [], { name: 'kim Al', email: '' })).toEqual([ALEX]);
  });
});
