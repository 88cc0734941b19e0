import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isCardError } from '@/core/card/card-error';
import { type CardCandidate, readCardCandidates } from '@/services/cards/card-identity';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCardAccess } from './use-card-access';

/** Reads a card when it is inserted, or over NFC on request. An error that `onRead` throws becomes `error`. */
export function useCardReading(onRead: (candidates: CardCandidate[]) => void) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const cardAccess = useCardAccess();
  const readAction = useAsyncAction(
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
  const readInsertedCard = useEffectEvent(() => readAction.run());
  useEffect(() => {
    if (isCardInserted) readInsertedCard();
  }, [isCardInserted]);

  const readingError = isCardError(readAction.error, 'cardScanCancelled') ? null : readAction.error;
  return {
    cardAccess: {
      ...cardAccess,
      chooseTransportKind(kind) {
        readAction.clearError();
        cardAccess.chooseTransportKind(kind);
      },
    } satisfies typeof cardAccess,
    isReading: readAction.isPending,
    error: readAction.isPending ? null : (cardAccess.transportError ?? readingError),
    readCard: () => readAction.run(),
    submitPairingCode: (pairingCode: string) => {
      cardAccess.setPairingCode(pairingCode);
      readAction.run(pairingCode);
    },
  };
}
