import { CardError } from '@/core/card/card-error';

const MAX_WRONG_ENTRY_COUNT = 3;

/** Stops after three consecutive wrong PINs, even when the card would allow more. */
export function createPinEntryLimit() {
  const rejectionsByIdentityId = new Map<string, CardError[]>();
  const listRejections = (identityId: string) => rejectionsByIdentityId.get(identityId) ?? [];

  return {
    recordRejection(identityId: string, pinIncorrectError: CardError): void {
      rejectionsByIdentityId.set(identityId, [...listRejections(identityId), pinIncorrectError]);
    },
    recordAcceptance(identityId: string): void {
      rejectionsByIdentityId.delete(identityId);
    },
    assertBelowLimit(identityId: string): void {
      const finalRejection = listRejections(identityId)[MAX_WRONG_ENTRY_COUNT - 1];
      if (!finalRejection) return;
      throw new CardError(
        'pinEntryLimitReached',
        `The card rejected ${MAX_WRONG_ENTRY_COUNT} PINs in a row`,
        {
          details: finalRejection.details,
        },
      );
    },
  };
}
