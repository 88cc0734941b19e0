import { useLocalSearchParams } from 'expo-router';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import { useTranslation } from 'react-i18next';

import { TemplateDraftScreen } from '@/components/templates/TemplateDraftScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useTemplates } from '@/hooks/import/use-templates';

export default function TemplateRoute() {
  const { t } = useTranslation();
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  const { load, templates } = useTemplates();
  const template = templates.find(({ id }) => id === templateId);

  if (template) return <TemplateDraftScreen template={template} />;
  return (
    <Screen title={t('templates.start.title')}>
      {load.status === 'loading' && <SkeletonList rowCount={3} />}
      {load.status === 'error' && <ErrorState error={load.error} onRetry={load.retry} />}
      {load.status === 'ready' && <EmptyState icon={FileQuestion} title={t('templates.missing')} />}
    </Screen>
  );
}
