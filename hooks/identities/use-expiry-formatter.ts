import { useTranslation } from 'react-i18next';

import type { Certificate } from '@/core/pki/certificate.type';
import { formatDate } from '@/locales/format-date';

import { useCurrentTime } from '@/hooks/use-current-time';

/** Returns a function that gives "Expires 3 Mar 2028", or "Expired" with a past date. */
export function useExpiryFormatter(): (certificate: Certificate) => string {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  return ({ notAfter }) =>
    t(notAfter < currentTime ? 'certificates.expired' : 'certificates.expires', {
      date: formatDate(notAfter),
    });
}
