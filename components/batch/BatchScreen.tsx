import { useState } from 'react';

import { useIdentityChoice } from '@/hooks/sign/use-identity-choice';

import { BatchResultStep } from './BatchResultStep';
import { BatchReviewStep } from './BatchReviewStep';
import { BatchSelectionStep } from './BatchSelectionStep';

type BatchStep = { kind: 'select' } | { kind: 'review' | 'result'; packageIds: string[] };

export function BatchScreen() {
  const identitySelection = useIdentityChoice({ isGuest: false });
  const [step, setStep] = useState<BatchStep>({ kind: 'select' });

  switch (step.kind) {
    case 'select':
      return (
        <BatchSelectionStep
          identitySelection={identitySelection}
          onStart={(packageIds) => setStep({ kind: 'review', packageIds })}
        />
      );
    case 'review':
      return (
        <BatchReviewStep
          packageIds={step.packageIds}
          identitySelection={identitySelection}
          onEnd={(packageIds) =>
            setStep(packageIds.length > 0 ? { kind: 'result', packageIds } : { kind: 'select' })
          }
        />
      );
    case 'result':
      return <BatchResultStep packageIds={step.packageIds} />;
  }
}
