import { useTranslation } from 'react-i18next';

import { returnToSignIn } from '@/services/session/account';

import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSession } from '@/hooks/use-session';

/** Returns the action that leads back to sign-in after a 401. Null while the session is valid. */
export function useSignInAction(): { label: string; onPress: () => void } | null {
  const { t } = useTranslation();
  const context = useAppContext();
  const signIn = useAsyncAction(() => returnToSignIn(context));
  return useSession().tokenState === 'valid' ? null : { label: t('account.signIn'), onPress: signIn.run };
}
