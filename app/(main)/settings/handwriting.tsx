import { Stack, useLocalSearchParams } from 'expo-router';

import { HandwritingEditor } from '@/components/appearance/HandwritingEditor';
import { useAppearance } from '@/hooks/appearance/use-appearance';
import { useAccountContext } from '@/hooks/use-account-context';
import { useGoBack } from '@/hooks/use-go-back';
import { useUser } from '@/hooks/use-session';
import { saveHandwriting } from '@/services/appearance/save-handwriting';

export default function HandwritingRoute() {
  const markType = useLocalSearchParams().markType === 'initials' ? 'initials' : 'signature';
  const context = useAccountContext();
  const goBack = useGoBack();
  const { displayName } = useUser();
  const savedHandwriting = useAppearance()[markType];

  return (
    <>
      {/* On iOS the swipe that goes back would compete with drawing. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <HandwritingEditor
        markType={markType}
        signerName={displayName}
        initialKind={savedHandwriting?.kind ?? 'drawn'}
        initialHandwriting={savedHandwriting}
        isSaved
        onSubmit={(handwriting) => saveHandwriting(context, markType, handwriting)}
        onClose={goBack}
      />
    </>
  );
}
