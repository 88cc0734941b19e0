import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignablePackageLoader } from '@/components/sign/SignablePackageLoader';
import { HeaderButton } from '@/components/ui/HeaderButton';
import type { IdentitySelection } from '@/hooks/sign/use-identity-choice';
import { useAuthenticationSession } from '@/hooks/authenticate/use-authentication-session';

import { BatchItem } from './BatchItem';

interface BatchReviewStepProps {
  packageIds: readonly string[];
  identitySelection: IdentitySelection;
  /** Receives the packages that were signed or declined. */
  onEnd: (finishedIds: string[]) => void;
}

/** Shows the packages one at a time. The session drops the PIN or password when this step unmounts. */
export function BatchReviewStep({ packageIds, identitySelection, onEnd }: BatchReviewStepProps) {
  const { t } = useTranslation();
  const session = useAuthenticationSession('batch');
  const [index, setIndex] = useState(0);
  const [finishedIds, setFinishedIds] = useState<string[]>([]);
  const packageId = packageIds[index];
  if (packageId === undefined) throw new RangeError(`index ${index} is outside 0..${packageIds.length - 1}`);

  function showNextPackage(nextFinishedIds: string[]) {
    setFinishedIds(nextFinishedIds);
    if (index + 1 < packageIds.length) setIndex(index + 1);
    else onEnd(nextFinishedIds);
  }

  const title = t('batch.position', { position: index + 1, total: packageIds.length });
  const skipAction = { label: t('batch.skip'), onPress: () => showNextPackage(finishedIds) };
  const endBatch = () => onEnd(finishedIds);
  return (
    <SignablePackageLoader
      key={packageId}
      packageId={packageId}
      title={title}
      onLeadingPress={endBatch}
      actions={<HeaderButton {...skipAction} />}
    >
      {(signablePackage) => (
        <BatchItem
          signablePackage={signablePackage}
          title={title}
          session={session}
          identitySelection={identitySelection}
          skipAction={skipAction}
          onFinished={() => showNextPackage([...finishedIds, packageId])}
          onClose={endBatch}
        />
      )}
    </SignablePackageLoader>
  );
}
