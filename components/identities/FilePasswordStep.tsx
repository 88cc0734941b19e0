import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconText } from '@/components/ui/IconText';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { hasErrorCode } from '@/core/coded-error';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { filePasswordFormSchema } from '@/validation/identity.schema';

import { IDENTITY_ICONS } from './identity-icons';

interface FilePasswordStepProps {
  fileName: string;
  onChangeFile: () => void;
  onSubmit: (password: string) => Promise<void>;
}

export function FilePasswordStep({ fileName, onChangeFile, onSubmit }: FilePasswordStepProps) {
  const { t } = useTranslation();
  const { control, submission } = useSubmittableForm(
    filePasswordFormSchema,
    { password: '' },
    ({ password }) => onSubmit(password),
  );
  const isPasswordIncorrect = hasErrorCode(submission.error, 'passwordIncorrect');

  return (
    <Screen
      title={t('identities.types.caIssued')}
      footer={
        <Button
          label={t('identities.file.import')}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
      }
    >
      <ErrorBanner error={isPasswordIncorrect ? null : submission.error} />
      <Card variant="rows">
        <ListRow
          icon={IDENTITY_ICONS.caIssued}
          title={fileName}
          hasTrailingText
          trailing={
            <Button
              variant="text"
              size="medium"
              label={t('identities.file.change')}
              aria-label={t('identities.file.changeLabel')}
              isDisabled={submission.isPending}
              onPress={onChangeFile}
            />
          }
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="password"
          label={t('identities.file.passwordLabel')}
          hint={t('identities.file.passwordHint')}
          error={isPasswordIncorrect ? t('errors.passwordIncorrect.title') : undefined}
          isPassword
          autoFocus
          enterKeyHint="done"
          onChange={submission.clearError}
          onSubmitEditing={submission.run}
        />
      </Card>
      <IconText icon={Lock} text={t('identities.file.passwordNote')} isCentered />
    </Screen>
  );
}
