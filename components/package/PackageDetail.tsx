import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HeaderButton } from '@/components/ui/HeaderButton';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { SIZES } from '@/constants/sizes';
import { usePackage } from '@/hooks/use-package';

import { LoadedPackageDetail } from './LoadedPackageDetail';
import { type PackageDialog, PackageDialogs, type PackageNavigationProps } from './PackageDialogs';
import { PackageFallbackScreen } from './PackageFallbackScreen';
import { UnavailablePackageDetail } from './UnavailablePackageDetail';

const MIN_WINDOW_WIDTH_FOR_WIDE_PANE = 1080;

interface PackageDetailProps extends PackageNavigationProps {
  packageId: string;
  /** Shown beside the Library's list instead of as a screen of its own. */
  isPane?: boolean;
}

export function PackageDetail({ packageId, isPane = false, ...navigationProps }: PackageDetailProps) {
  const { t } = useTranslation();
  const state = usePackage(packageId);
  const [dialog, setDialog] = useState<PackageDialog>(null);
  const isWide =
    useWindowDimensions().width >= (isPane ? MIN_WINDOW_WIDTH_FOR_WIDE_PANE : SIZES.minTabletWidth);
  const leading = isPane ? 'none' : 'back';

  if (state.status === 'missing')
    return <PackageFallbackScreen title={t('detail.title')} leading={leading} state={state} />;
  const { record } = state;
  if (state.status === 'loading')
    return <PackageFallbackScreen title={record.title} leading={leading} state={state} />;

  const dialogProps = { ...navigationProps, record, dialog, onDialogChange: setDialog };
  const headerProps: ScreenHeaderProps = {
    title: record.title,
    leading,
    actions: (
      <HeaderButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setDialog('menu')} />
    ),
  };
  if (state.status === 'ready') {
    return (
      <LoadedPackageDetail
        loadedPackage={state}
        isWide={isWide}
        headerProps={headerProps}
        dialogProps={dialogProps}
      />
    );
  }
  return (
    <>
      <UnavailablePackageDetail
        record={record}
        error={state.error}
        headerProps={headerProps}
        onRetry={state.retry}
        onDelete={() => setDialog('delete')}
      />
      <PackageDialogs {...dialogProps} />
    </>
  );
}
