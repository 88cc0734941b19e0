import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useSignInAction } from '@/hooks/account/use-sign-in-action';

/** Shown after a 401. */
export function SessionEndedStrip() {
  const { t } = useTranslation();
  const signInAction = useSignInAction();
  return (
    signInAction && (
      <Banner variant="strip" tone="warning" title={t('account.sendingPaused')} action={signInAction} />
    )
  );
}
