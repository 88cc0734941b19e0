import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { NAME_INPUT_PROPS } from '@/components/ui/input-props';
import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { changeDisplayName, signOut } from '@/services/session/account';
import { displayNameFormSchema } from '@/validation/sign-in.schema';

export default function NameRoute() {
  const { t } = useTranslation();
  const context = useAppContext();
  const accountSwitch = useAsyncAction(() => signOut(context));
  const { control, submission } = useSubmittableForm(
    displayNameFormSchema,
    { displayName: '' },
    ({ displayName }) => changeDisplayName(context, displayName),
  );

  return (
    <AuthScreen
      title={t('auth.name.title')}
      description={t('auth.name.description')}
      error={submission.error}
      actions={
        <Button label={t('common.continue')} isLoading={submission.isPending} onPress={submission.run} />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.name.label')}
        {...NAME_INPUT_PROPS}
        enterKeyHint="done"
        onSubmitEditing={submission.run}
      />
      <Button
        variant="text"
        size="medium"
        label={t('auth.name.switchAccount')}
        isLoading={accountSwitch.isPending}
        onPress={accountSwitch.run}
      />
    </AuthScreen>
  );
}
