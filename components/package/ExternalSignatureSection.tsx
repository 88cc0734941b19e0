import { useTranslation } from 'react-i18next';

import { VerifyResultBadge } from '@/components/inspector/VerifyResultBadge';
import { ListRow } from '@/components/ui/ListRow';
import { formatDateTime } from '@/locales/format-date';
import type { LoadedPackage } from '@/services/packages/package-content';
import { getStoredCertificate } from '@/services/trust/stored-certificate';

import { DetailSection } from './DetailSection';

/** Signatures that were made by other software, or in an earlier package on the same file. */
export function ExternalSignatureSection({ record, content }: LoadedPackage) {
  const { t } = useTranslation();
  const signatures = content.signatures.filter(
    ({ signerId }) => !record.signers.some(({ id }) => id === signerId),
  );
  if (signatures.length === 0) return null;

  return (
    <DetailSection title={t('detail.externalSignatures')}>
      {signatures.map(({ certDer, signedAt, verifyResult }, index) => (
        <ListRow
          key={index}
          role="listitem"
          title={certDer ? getStoredCertificate({ certDer }).displayName : t('inspector.unknownSigner')}
          subtitle={signedAt ? formatDateTime(signedAt) : undefined}
          hasTrailingText
          trailing={<VerifyResultBadge result={verifyResult} />}
        />
      ))}
    </DetailSection>
  );
}
