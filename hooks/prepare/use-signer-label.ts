import { useTranslation } from 'react-i18next';

import { isSameEmail } from '@/core/email-address';
import { useUser } from '@/hooks/use-session';
import type { Person } from '@/services/prepare/signer-editing';

/** Returns a function that appends "(me)" to the name of the signer who is the user. */
export function useSignerLabel(): (person: Person) => string {
  const { t } = useTranslation();
  const user = useUser();
  return ({ name, email }) => (isSameEmail(email, user.email) ? t('prepare.signers.me', { name }) : name);
}
