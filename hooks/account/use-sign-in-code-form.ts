import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { requestSignInLink, verifySignInToken } from '@/services/session/sign-in';
import { signInCodeFormSchema } from '@/validation/sign-in.schema';

import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSubmittableForm } from '@/hooks/use-submittable-form';
import { useToast } from '@/hooks/use-toast';

/** `linkToken` is the code from a sign-in link. It fills the form and is submitted on mount. */
export function useSignInCodeForm(email: string, linkToken: string | undefined) {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useToast();
  const { control, reset, submission } = useSubmittableForm(
    signInCodeFormSchema,
    { code: linkToken ?? '' },
    ({ code }) => verifySignInToken(context, code),
  );

  const submitForm = useEffectEvent(submission.run);
  useEffect(() => {
    if (linkToken) submitForm();
  }, [linkToken]);

  const resend = useAsyncAction(async () => {
    await requestSignInLink(context, email);
    reset({ code: '' });
    submission.clearError();
    Keyboard.dismiss();
    showToast({ title: t('auth.verify.resent') });
  });

  return { control, submission, resend };
}
