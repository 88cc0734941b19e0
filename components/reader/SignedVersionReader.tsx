import FileClock from 'lucide-react-native/icons/file-clock';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PackageFallbackScreen } from '@/components/package/PackageFallbackScreen';
import { Banner } from '@/components/ui/Banner';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncValue } from '@/hooks/use-async-value';
import { extractSignedVersion } from '@/services/library/signed-version';

import { ReaderScreen } from './ReaderScreen';

export function SignedVersionReader({
  packageId,
  signatureIndex,
}: {
  packageId: string;
  signatureIndex: number;
}) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const state = useAsyncValue(
    useCallback(
      () => extractSignedVersion(context, packageId, signatureIndex),
      [context, packageId, signatureIndex],
    ),
  );
  const title = t('inspector.signedVersion.title');
  if (state.status !== 'ready') return <PackageFallbackScreen title={title} leading="close" state={state} />;

  const { path, pages, signaturePageIndex, signerName } = state.value;
  return (
    <ReaderScreen
      title={title}
      path={path}
      pages={pages}
      initialPageIndex={signaturePageIndex}
      banner={
        <Banner
          variant="strip"
          icon={FileClock}
          title={t('inspector.signedVersion.notice', { signerName })}
        />
      }
    />
  );
}
