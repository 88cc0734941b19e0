import { useTranslation } from 'react-i18next';

import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSession } from '@/hooks/use-session';
import { returnToSignIn } from '@/services/session/account';

/** Returns the action that follows a failed request: `retry`, or sign-in when the session has ended. */
export function useRetryAction(retry: () => void): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const context = useAppContext();
  const signIn = useAsyncAction(() => returnToSignIn(context));
  return useSession().tokenState === 'valid'
    ? { label: t('common.retry'), onPress: retry }
    : { label: t('billing.signIn'), onPress: signIn.run };
}
