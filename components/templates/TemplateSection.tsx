import { useRouter } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SPACING } from '@/constants/spacing';
import { useTemplates } from '@/hooks/import/use-templates';
import type { TemplateRecord } from '@/types/template.type';

import { TemplateMenu } from './TemplateMenu';
import { TemplateSummary } from './TemplateSummary';

function TemplateCard({ template }: { template: TemplateRecord }) {
  const router = useRouter();
  return (
    <Card variant="rows" style={styles.card}>
      <View style={styles.summary}>
        <TemplateSummary
          template={template}
          onPress={() => router.navigate(`/import/templates/${template.id}`)}
        >
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {template.roles.map(({ name }) => name).join(', ')}
          </AppText>
        </TemplateSummary>
      </View>
      <TemplateMenu template={template} />
    </Card>
  );
}

function TemplateList() {
  const { t } = useTranslation();
  const { load, templates } = useTemplates();

  if (load.status === 'error') return <ErrorState error={load.error} onRetry={load.retry} />;
  if (templates.length > 0)
    return templates.map((template) => <TemplateCard key={template.id} template={template} />);
  if (load.status === 'loading') return <SkeletonList rowCount={1} />;
  return (
    <Card variant="rows">
      <ListRow
        icon={BookmarkPlus}
        title={t('templates.empty.title')}
        subtitle={t('templates.empty.description')}
      />
    </Card>
  );
}

export function TemplateSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('templates.title')} />
      <TemplateList />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  summary: { flex: 1 },
});
