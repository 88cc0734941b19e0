import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import type { AsyncAction } from '@/hooks/use-async-action';

export function FileSelectionStep({ fileSelection }: { fileSelection: AsyncAction }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('identities.types.caIssued')}
      footer={
        <Button
          icon={FolderOpen}
          label={t('identities.file.choose')}
          isLoading={fileSelection.isPending}
          onPress={fileSelection.run}
        />
      }
    >
      <ErrorBanner error={fileSelection.error} />
      <EmptyState
        illustration="certificate"
        title={t('identities.file.chooseTitle')}
        description={t('identities.file.chooseDescription')}
      />
    </Screen>
  );
}
