export interface LockingField {
  name: string;
  signerId: string | null;
  /** For a signature field, the fields that its `/Lock` covers. */
  lockedFieldNames: readonly string[];
}

/** Signing the first field would lock the second before its signer could fill it. */
export interface LockConflict {
  signatureFieldName: string;
  lockedFieldName: string;
}

/** Finds signatures that lock a later signer's field, and one signer's signatures that lock each other. */
export function findLockConflicts(
  signers: readonly { id: string; order: number }[],
  fields: readonly LockingField[],
): LockConflict[] {
  const assignedFields = fields.flatMap((field) => {
    const signer = signers.find(({ id }) => id === field.signerId);
    return signer ? { name: field.name, lockedFieldNames: field.lockedFieldNames, order: signer.order } : [];
  });
  const fieldsByName = new Map(assignedFields.map((field) => [field.name, field]));
  return assignedFields.flatMap(({ name, order, lockedFieldNames }) =>
    lockedFieldNames
      .flatMap((lockedFieldName) => fieldsByName.get(lockedFieldName) ?? [])
      .filter(
        (locked) =>
          locked.order > order || (locked.order === order && locked.lockedFieldNames.includes(name)),
      )
      .map((locked) => ({ signatureFieldName: name, lockedFieldName: locked.name })),
  );
}

/** Orders signature fields so that none locks a later one. Those that lock each other keep their order. */
export function sortByLockOrder<Field extends Omit<LockingField, 'signerId'>>(
  fields: readonly Field[],
): Field[] {
  const remainingFields = [...fields];
  return fields.flatMap(() => {
    const index = remainingFields.findIndex(({ lockedFieldNames }) =>
      remainingFields.every(({ name }) => !lockedFieldNames.includes(name)),
    );
    return remainingFields.splice(Math.max(0, index), 1);
  });
}
