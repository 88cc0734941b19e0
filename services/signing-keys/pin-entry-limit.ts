import { CardError } from '@/core/card/card-error';
import type { IdentityRecord } from '@/types/identity.type';

const MAX_WRONG_ENTRY_COUNT = 3;

/** Stops after three consecutive wrong PINs, even when the card would allow more. */
export function createPinEntryLimit() {
  // The certificate is the key, because a guest's identity gets a new id each time the card is read.
  const rejectionsByCertificate = new Map<string, CardError[]>();
  const listRejections = (certDer: string) => rejectionsByCertificate.get(certDer) ?? [];

  return {
    recordRejection({ certDer }: IdentityRecord, pinIncorrectError: CardError): void {
      rejectionsByCertificate.set(certDer, [...listRejections(certDer), pinIncorrectError]);
    },
    recordAcceptance({ certDer }: IdentityRecord): void {
      rejectionsByCertificate.delete(certDer);
    },
    assertBelowLimit({ certDer }: IdentityRecord): void {
      const finalRejection = listRejections(certDer)[MAX_WRONG_ENTRY_COUNT - 1];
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
