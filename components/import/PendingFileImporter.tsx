import { useTranslation } from 'react-i18next';

import { ProgressOverlay } from '@/components/ui/ProgressOverlay';
import { usePendingFileImport } from '@/hooks/import/use-pending-file-import';

export function PendingFileImporter() {
  const { t } = useTranslation();
  const { isOpeningFile } = usePendingFileImport();
  return <ProgressOverlay isOpen={isOpeningFile} title={t('import.opening')} />;
}
