import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/components/ui/input-props';
import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSession } from '@/hooks/use-session';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { continueOffline } from '@/services/session/account';
import { requestSignInLink } from '@/services/session/sign-in';
import { signInFormSchema } from '@/validation/sign-in.schema';

export default function SignInRoute() {
  const { t } = useTranslation();
  const context = useAppContext();
  const router = useRouter();
  const { status, user, pendingEmail } = useSession();
  const isExpired = status === 'expired';
  const offlineContinuation = useAsyncAction(() => continueOffline(context));
  const { control, submission } = useSubmittableForm(
    signInFormSchema,
    { email: pendingEmail ?? user?.email ?? '' },
    async ({ email }) => {
      await requestSignInLink(context, email);
      router.navigate('/verify');
    },
  );

  return (
    <AuthScreen
      title={t(isExpired ? 'auth.signIn.expiredTitle' : 'auth.signIn.title')}
      description={t(isExpired ? 'auth.signIn.expiredDescription' : 'auth.signIn.description')}
      error={submission.error}
      actions={
        <>
          <Button
            icon={Mail}
            label={t('auth.signIn.submit')}
            isLoading={submission.isPending}
            onPress={submission.run}
          />
          {isExpired && (
            <Button
              variant="secondary"
              label={t('auth.signIn.continueOffline')}
              onPress={offlineContinuation.run}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('auth.signIn.emailLabel')}
        placeholder={t('auth.signIn.emailPlaceholder')}
        hint={isExpired ? undefined : t('auth.signIn.trialNote')}
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="send"
        onSubmitEditing={submission.run}
      />
      {pendingEmail !== null && (
        <Button
          variant="text"
          size="medium"
          label={t('auth.signIn.enterCode')}
          onPress={() => router.navigate('/verify')}
        />
      )}
    </AuthScreen>
  );
}
