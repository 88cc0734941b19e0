import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_PERSON_NAME_LENGTH, MAX_TITLE_LENGTH } from '@/core/package/manifest.schema';
import { useAccountContext } from '@/hooks/use-account-context';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { useToast } from '@/hooks/use-toast';
import { saveTemplate } from '@/services/templates/save-template';
import type { PackageRecord } from '@/types/package.type';
import { templateFormSchema } from '@/validation/template.schema';

/** Mount it to open it, so that the form starts from the package's current title and signers. */
export function SaveTemplateSheet({ record, onClose }: { record: PackageRecord; onClose: () => void }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const { control, submission } = useSubmittableForm(
    templateFormSchema,
    {
      title: record.title,
      roleNames: record.signers.map(({ order }) => t('templates.save.defaultRole', { order })),
    },
    async (request) => {
      await saveTemplate(context, record.id, request);
      showToast({ title: t('templates.save.done') });
      onClose();
    },
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('templates.save.action')}
      footer={
        <Button
          label={t('templates.save.confirm')}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
      }
    >
      <ErrorBanner error={submission.error} />
      <AppText variant="small" color="textSecondary">
        {t('templates.save.description')}
      </AppText>
      <FormTextField
        control={control}
        name="title"
        label={t('templates.name')}
        maxLength={MAX_TITLE_LENGTH}
      />
      {record.signers.map(({ id, name }, signerIndex) => (
        <FormTextField
          key={id}
          control={control}
          name={`roleNames.${signerIndex}`}
          label={t('templates.save.roleLabel', { name })}
          hint={signerIndex === 0 ? t('templates.save.roleHint') : undefined}
          maxLength={MAX_PERSON_NAME_LENGTH}
          selectTextOnFocus
        />
      ))}
    </Sheet>
  );
}
