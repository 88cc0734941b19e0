import { useTranslation } from 'react-i18next';

import { DialogPanel } from '@/components/ui/DialogPanel';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_DECLINE_REASON_LENGTH } from '@/core/package/manifest.schema';
import { useAccountContext } from '@/hooks/use-account-context';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { declinePackage } from '@/services/packages/sign-package';
import { promptFormSchema } from '@/validation/prompt.schema';

interface DeclineFormProps {
  packageId: string;
  signerId: string;
  onDeclined: () => void;
  onClose: () => void;
}

export function DeclineForm({ packageId, signerId, onDeclined, onClose }: DeclineFormProps) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { control, submission } = useSubmittableForm(promptFormSchema, { text: '' }, async ({ text }) => {
    await declinePackage(context, { packageId, signerId, reason: text });
    onDeclined();
  });

  return (
    <DialogPanel
      isDestructive
      title={t('sign.decline.title')}
      description={t('sign.decline.description')}
      confirmLabel={t('sign.decline.confirm')}
      isPending={submission.isPending}
      onConfirm={submission.run}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('sign.decline.reason')}
        maxLength={MAX_DECLINE_REASON_LENGTH}
        multiline
        autoFocus
      />
      <ErrorBanner error={submission.error} />
    </DialogPanel>
  );
}
