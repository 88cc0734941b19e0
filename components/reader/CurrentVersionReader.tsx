import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PackageFallbackScreen } from '@/components/package/PackageFallbackScreen';
import { Banner } from '@/components/ui/Banner';
import { usePackage } from '@/hooks/use-package';

import { ReaderScreen } from './ReaderScreen';

interface CurrentVersionReaderProps {
  packageId: string;
  /** The first page is shown when no page has this index. */
  initialPageIndex: number;
}

export function CurrentVersionReader({ packageId, initialPageIndex }: CurrentVersionReaderProps) {
  const { t } = useTranslation();
  const state = usePackage(packageId);
  if (state.status !== 'ready')
    return <PackageFallbackScreen title={t('detail.title')} leading="close" state={state} />;

  const { record, content } = state;
  if (content.pages.length === 0) return <Redirect href={`/packages/${packageId}`} />;
  return (
    <ReaderScreen
      key={content.fileHash}
      title={record.title}
      path={record.pdfPath}
      pages={content.pages}
      initialPageIndex={initialPageIndex in content.pages ? initialPageIndex : 0}
      fields={content.fields}
      banner={
        record.isModified && <Banner variant="strip" tone="error" title={t('inspector.results.modified')} />
      }
    />
  );
}
