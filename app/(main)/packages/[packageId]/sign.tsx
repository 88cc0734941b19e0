import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntitlementGate } from '@/components/billing/EntitlementGate';
import { SignablePackageLoader } from '@/components/sign/SignablePackageLoader';
import { SignScreen } from '@/components/sign/SignScreen';

export default function SignRoute() {
  const { t } = useTranslation();
  const { packageId, signerId } = useLocalSearchParams<{ packageId: string; signerId?: string }>();
  return (
    <>
      {/* On iOS the swipe that goes back would compete with drawing and turning pages. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <EntitlementGate>
        <SignablePackageLoader key={packageId} packageId={packageId} title={t('sign.title')}>
          {(signablePackage) => <SignScreen signablePackage={signablePackage} requestedSignerId={signerId} />}
        </SignablePackageLoader>
      </EntitlementGate>
    </>
  );
}
