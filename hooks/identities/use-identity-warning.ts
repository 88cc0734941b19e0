import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/locales/format-date';
import { getIdentityStatus } from '@/services/identities/identity-status';
import { isIdentityKeyMissing } from '@/services/identities/software-identity';
import type { IdentityRecord } from '@/types/identity.type';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useCurrentTime } from '@/hooks/use-current-time';

interface IdentityWarning {
  tone: 'warning' | 'error';
  title: string;
  description: string;
}

/** Returns null while the identity can sign and is not about to expire. */
export function useIdentityWarning(identity: IdentityRecord): IdentityWarning | null {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { value: isKeyMissing } = useAsyncValue(
    useCallback(() => isIdentityKeyMissing(context, identity), [context, identity]),
  );
  const status = getIdentityStatus(identity, useCurrentTime());
  const kind = isKeyMissing ? 'keyMissing' : status.kind;
  if (kind === 'valid') return null;

  const description = t(`identities.advice.${kind}`, {
    notBefore: formatDate(identity.notBefore),
    notAfter: formatDate(identity.notAfter),
  });
  if (kind !== 'expiringSoon') return { tone: 'error', title: t(`identities.status.${kind}`), description };
  const count = status.remainingDayCount;
  const title =
    count === 0 ? t('identities.status.expiresToday') : t('identities.status.expiresIn', { count });
  return { tone: 'warning', title, description };
}
