import { findLockConflicts, type LockingField, sortByLockOrder } from './lock-order';

const SIGNERS = [
  { id: 'early', order: 1 },
  { id: 'late', order: 2 },
];

function createField(name: string, signerId: string | null, lockedFieldNames: string[] = []): LockingField {
  return { name, signerId, lockedFieldNames };
}

describe('findLockConflicts', () => {
  it("finds a signature that locks a later signer's field", () => {
    const fields = [createField('signature', 'early', ['amount']), createField('amount', 'late')];

    expect(findLockConflicts(SIGNERS, fields)).toEqual([
      { signatureFieldName: 'signature', lockedFieldName: 'amount' },
    ]);
  });

  it.each(['early', 'late', null])('lets the last signer lock a field whose signer is %s', (signerId) => {
    expect(
      findLockConflicts(SIGNERS, [
        createField('signature', 'late', ['amount']),
        createField('amount', signerId),
      ]),
    ).toEqual([]);
  });

  it("finds one signer's signatures that lock each other", () => {
    expect(
      findLockConflicts(SIGNERS, [createField('a', 'early', ['b']), createField('b', 'early', ['a'])]),
    ).toHaveLength(2);
  });
});

describe('sortByLockOrder', () => {
  it('puts each signature after those that it locks', () => {
    const fields = [createField('a', null, ['b']), createField('b', null, ['c']), createField('c', null)];

    expect(sortByLockOrder(fields).map(({ name }) => name)).toEqual(['c', 'b', 'a']);
  });
});
