import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isCardError } from '@/core/card/card-error';
import { type CardCandidate, readCardCandidates } from '@/services/cards/card-identity';

import { useAccountContext } from './use-account-context';
import { useAsyncAction } from './use-async-action';
import { useCardAccess } from './use-card-access';

/** Reads a card when it is inserted, or over NFC on request. An error that `onRead` throws becomes `error`. */
export function useCardReading(onRead: (candidates: CardCandidate[]) => void) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const cardAccess = useCardAccess();
  const reading = useAsyncAction(
    async (enteredPairingCode?: string) => {
      const access = cardAccess.beginScan();
      const pairingCode = enteredPairingCode ?? access.pairingCode;
      onRead(
        await readCardCandidates(context, { ...access, pairingCode }, (cardKind) =>
          t(`cards.kind.${cardKind}`),
        ),
      );
      context.haptics.playFeedback('success');
    },
    { errorDisplay: 'inline' },
  );

  const isCardInserted = cardAccess.access?.transport.kind === 'wired';
  const readInsertedCard = useEffectEvent(() => reading.run());
  useEffect(() => {
    if (isCardInserted) readInsertedCard();
  }, [isCardInserted]);

  const readingError = isCardError(reading.error, 'cardScanCancelled') ? null : reading.error;
  return {
    cardAccess: {
      ...cardAccess,
      chooseTransportKind(kind) {
        reading.clearError();
        cardAccess.chooseTransportKind(kind);
      },
    } satisfies typeof cardAccess,
    isReading: reading.isPending,
    error: reading.isPending ? null : (cardAccess.transportError ?? readingError),
    readCard: () => reading.run(),
    submitPairingCode: (pairingCode: string) => {
      cardAccess.setPairingCode(pairingCode);
      reading.run(pairingCode);
    },
  };
}
