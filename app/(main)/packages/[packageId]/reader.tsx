import { Stack, useLocalSearchParams } from 'expo-router';

import { CurrentVersionReader } from '@/components/reader/CurrentVersionReader';
import { SignedVersionReader } from '@/components/reader/SignedVersionReader';

export default function ReaderRoute() {
  const { packageId, pageIndex, signatureIndex } = useLocalSearchParams<{
    packageId: string;
    pageIndex?: string;
    signatureIndex?: string;
  }>();
  return (
    <>
      {/* On iOS the swipe that goes back would compete with turning pages. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {signatureIndex === undefined ? (
        <CurrentVersionReader packageId={packageId} initialPageIndex={Number(pageIndex)} />
      ) : (
        <SignedVersionReader packageId={packageId} signatureIndex={Number(signatureIndex)} />
      )}
    </>
  );
}
