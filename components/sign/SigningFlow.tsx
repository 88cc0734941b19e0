import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PreviewPane } from '@/components/reader/PreviewPane';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { useIdentityChoice } from '@/hooks/sign/use-identity-choice';
import { type SignablePackage, useSigningForm } from '@/hooks/sign/use-signing-form';
import { useAuthenticationSession } from '@/hooks/authenticate/use-authentication-session';
import { useGoBack } from '@/hooks/use-go-back';
import { useIsTablet } from '@/hooks/use-is-tablet';
import type { SigningTurn } from '@/services/signing/signing-access';

import { AuthenticationStep } from './AuthenticationStep';
import { EntriesPane } from './EntriesPane';
import { FillStep } from './FillStep';
import { ResultStep } from './ResultStep';
import { SummaryStep } from './SummaryStep';

interface SigningFlowProps {
  signablePackage: SignablePackage;
  turn: SigningTurn;
  /** Called when the next signer is to sign on this device too. */
  onNextTurn: (signerId: string) => void;
}

/** The steps share one route, so that a guest's handwriting and the secret exist only in this component. */
export function SigningFlow({ signablePackage, turn, onNextTurn }: SigningFlowProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isTablet = useIsTablet();
  const form = useSigningForm(signablePackage, turn);
  const session = useAuthenticationSession('single');
  const identitySelection = useIdentityChoice(turn);
  const [step, setStep] = useState<'fill' | 'summary' | 'authenticate' | 'result'>('fill');

  switch (step) {
    case 'fill':
      return (
        <FillStep
          form={form}
          title={isTablet ? t('sign.titleWithDocument', { title: form.record.title }) : t('sign.title')}
          finishLabel={t('sign.finish')}
          onFinish={() => setStep('summary')}
          onDeclined={() => setStep('result')}
          onClose={goBack}
        />
      );
    case 'summary':
      return (
        <SplitPanes
          primary={
            <SummaryStep
              form={form}
              identitySelection={identitySelection}
              onContinue={() => setStep('authenticate')}
              onBack={() => setStep('fill')}
            />
          }
          detail={<EntriesPane form={form} />}
        />
      );
    case 'authenticate':
      return (
        <SplitPanes
          primary={
            <AuthenticationStep
              form={form}
              session={session}
              identitySelection={identitySelection}
              onSigned={() => setStep('result')}
              onCancel={() => setStep('summary')}
            />
          }
          detail={<EntriesPane form={form} />}
        />
      );
    case 'result':
      return (
        <SplitPanes
          primary={<ResultStep form={form} onNextTurn={onNextTurn} />}
          detail={<PreviewPane loadedPackage={form} signerId={turn.signer.id} />}
        />
      );
  }
}
