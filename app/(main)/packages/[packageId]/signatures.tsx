import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InspectorScreen } from '@/components/inspector/InspectorScreen';
import { PackageFallbackScreen } from '@/components/package/PackageFallbackScreen';
import { usePackage } from '@/hooks/use-package';

export default function SignaturesRoute() {
  const { t } = useTranslation();
  const { packageId } = useLocalSearchParams<{ packageId: string }>();
  const state = usePackage(packageId);

  if (state.status !== 'ready') return <PackageFallbackScreen title={t('inspector.title')} state={state} />;
  return <InspectorScreen key={state.record.pdfPath} loadedPackage={state} />;
}
