import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { isCodedError } from '@/core/coded-error';
import type { PackageRecord } from '@/types/package.type';

import { HistorySection } from './HistorySection';
import { SignerSection } from './SignerSection';

interface UnavailablePackageDetailProps {
  record: PackageRecord;
  error: unknown;
  headerProps: ScreenHeaderProps;
  onRetry: () => void;
  onDelete: () => void;
}

/** Shows what the record still says about a package whose file cannot be opened. */
export function UnavailablePackageDetail({
  record,
  error,
  headerProps,
  onRetry,
  onDelete,
}: UnavailablePackageDetailProps) {
  const { t } = useTranslation();
  const footer =
    isCodedError(error) && error.code === 'packageFileMissing' ? (
      <Button variant="destructiveSecondary" icon={Trash2} label={t('common.delete')} onPress={onDelete} />
    ) : (
      <Button label={t('common.retry')} onPress={onRetry} />
    );
  return (
    <Screen {...headerProps} footer={footer}>
      <ErrorBanner error={error} />
      <SignerSection record={record} />
      <HistorySection record={record} />
    </Screen>
  );
}
