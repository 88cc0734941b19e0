import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { SignInCodeScreen } from '@/components/auth/SignInCodeScreen';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/use-session';

export default function VerifyRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { pendingEmail } = useSession();
  const openSignIn = () => router.dismissTo('/sign-in');

  if (pendingEmail === null) {
    return (
      <AuthScreen
        title={t('errors.signInAddressMismatch.title')}
        description={t('auth.verify.unrequestedLinkDescription')}
        actions={<Button label={t('auth.verify.enterAddress')} onPress={openSignIn} />}
      />
    );
  }
  return <SignInCodeScreen key={token} email={pendingEmail} linkToken={token} onChangeAddress={openSignIn} />;
}
