import Lock from 'lucide-react-native/icons/lock';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { IconText } from '@/components/ui/IconText';
import type { NewPasswordForm } from '@/validation/identity.schema';

/** Needs a `FormProvider` whose schema includes `newPasswordFormSchema`. */
export function NewPasswordFields({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<NewPasswordForm>();
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        label={t('identities.password.label')}
        hint={t('identities.password.hint')}
        isPassword
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('passwordConfirmation')}
      />
      <FormTextField
        control={control}
        name="passwordConfirmation"
        label={t('identities.password.confirmationLabel')}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <IconText icon={Lock} text={t('identities.password.unrecoverable')} />
    </>
  );
}
