import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { isSameEmail } from '@/core/email-address';
import type { SigningForm } from '@/hooks/sign/use-signing-form';
import { useErrorText } from '@/hooks/use-error-text';
import { useUser } from '@/hooks/use-session';
import { getDraftProgress } from '@/services/signing/signing-draft';

export function FillBanners({ form, children }: { form: SigningForm; children: ReactNode }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { autosave, problems, turn } = form;
  const isOwnTurn = isSameEmail(turn.signer.email, useUser().email);

  return (
    <>
      <ProgressBar
        variant="strip"
        label={t('sign.progress')}
        progress={getDraftProgress(form.draft, form.fields)}
      />
      {children}
      {!isOwnTurn && (
        <Banner
          variant="strip"
          icon={UsersRound}
          title={t('sign.signingAs', { signerName: turn.signer.name })}
        />
      )}
      {problems.length > 0 && (
        <Banner variant="strip" tone="error" title={t('sign.problemCount', { count: problems.length })} />
      )}
      {autosave.error !== null && (
        <Banner
          variant="strip"
          tone="error"
          title={t('sign.saveFailed')}
          description={getErrorText(autosave.error).description}
          action={{ label: t('common.retry'), onPress: autosave.retrySave }}
        />
      )}
    </>
  );
}
