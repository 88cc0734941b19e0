import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InspectorScreen } from '@/components/inspector/InspectorScreen';
import { PackageFallbackScreen } from '@/components/package/PackageFallbackScreen';
import { PreviewPane } from '@/components/reader/PreviewPane';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { usePackage } from '@/hooks/use-package';

export default function SignaturesRoute() {
  const { t } = useTranslation();
  const { packageId } = useLocalSearchParams<{ packageId: string }>();
  const state = usePackage(packageId);

  if (state.status !== 'ready') return <PackageFallbackScreen title={t('inspector.title')} state={state} />;

  const { record, content } = state;
  return (
    <SplitPanes
      key={record.pdfPath}
      primary={<InspectorScreen packageId={packageId} fields={content.fields} />}
      detail={content.pages.length > 0 && <PreviewPane title={record.title} loadedPackage={state} />}
    />
  );
}
