import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readTrustCandidates, type TrustCandidate } from '@/services/trust/trust-candidates';
import { trustCertificates } from '@/services/trust/trusted-certificates';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';

/** `candidates` is not empty while a file awaits the user's review. */
export function useTrustImport() {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const [candidates, setCandidates] = useState<TrustCandidate[]>([]);
  const closeReview = () => setCandidates([]);

  const fileSelection = useAsyncAction(
    async () => {
      const [file] = await context.documentPicker.pickFiles({ allowsMultiple: false });
      if (!file) return;
      const newCandidates = await readTrustCandidates(context, file);
      setCandidates(newCandidates);
      if (newCandidates.length === 0) {
        showToast({
          kind: 'info',
          title: t('trust.nothingNew'),
          description: t('trust.nothingNewDescription'),
        });
      }
    },
    { errorDisplay: 'inline' },
  );

  const confirmation = useAsyncAction(async (confirmedCandidates: TrustCandidate[]) => {
    await trustCertificates(context, confirmedCandidates);
    closeReview();
    context.haptics.playFeedback('success');
    showToast({ kind: 'success', title: t('trust.added', { count: confirmedCandidates.length }) });
  });

  return { candidates, fileSelection, confirmation, closeReview };
}
