import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/spacing';
import { MAX_TITLE_LENGTH } from '@/core/package/manifest.schema';
import { useImportNavigation } from '@/hooks/import/use-import-navigation';
import { useRecentSigners } from '@/hooks/prepare/use-recent-signers';
import { useAccountContext } from '@/hooks/use-account-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useUser } from '@/hooks/use-session';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { createDraftFromTemplate } from '@/services/templates/create-draft-from-template';
import type { TemplateRecord } from '@/types/template.type';
import { templateDraftFormSchema } from '@/validation/template.schema';

import { RoleCard } from './RoleCard';
import { TemplateSummary } from './TemplateSummary';

/** Asks for a title and for who has each role, then opens the new draft in Prepare. */
export function TemplateDraftScreen({ template }: { template: TemplateRecord }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { displayName: name, email } = useUser();
  const { openNewDraft } = useImportNavigation();
  const recentSigners = useRecentSigners();
  const people = template.roles.map(({ isUser }) => (isUser ? { name, email } : { name: '', email: '' }));
  const form = useSubmittableForm(
    templateDraftFormSchema,
    { title: template.title, people },
    async (request) => {
      const draft = await createDraftFromTemplate(context, template, request);
      openNewDraft(draft.id);
    },
  );
  const { control, formState, submission } = form;
  const { leaveScreen, dialogProps } = useDiscardGuard(formState.isDirty);

  return (
    <Screen
      title={t('templates.start.title')}
      onLeadingPress={leaveScreen}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button
            label={t('templates.start.confirm')}
            isLoading={submission.isPending}
            onPress={submission.run}
          />
        </>
      }
    >
      <Card style={styles.summary}>
        <TemplateSummary template={template} />
        <FormTextField
          control={control}
          name="title"
          label={t('import.documentTitle')}
          maxLength={MAX_TITLE_LENGTH}
        />
      </Card>
      <SectionTitle title={t('templates.start.signers')} />
      {template.roles.map((role, roleIndex) => (
        <RoleCard
          key={role.id}
          form={form}
          roleName={role.name}
          roleIndex={roleIndex}
          recentSigners={recentSigners}
        />
      ))}
      <Dialog {...dialogProps} title={t('templates.start.discard')} confirmLabel={t('import.discard')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
