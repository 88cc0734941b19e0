import { useState } from 'react';

import { CertificateDetails } from '@/components/certificates/CertificateDetails';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useExpiryFormatter } from '@/hooks/identities/use-expiry-formatter';
import { getStoredCertificate } from '@/services/trust/stored-certificate';
import type { TrustedCertificateRecord } from '@/types/trusted-certificate.type';

import { TRUST_ROLE_ICONS } from './trust-icons';
import { TrustedCertificateSheet } from './TrustedCertificateSheet';

export function TrustAnchorSection({
  title,
  records,
}: {
  title: string;
  records: TrustedCertificateRecord[];
}) {
  const formatExpiry = useExpiryFormatter();
  return (
    <>
      <SectionTitle title={title} />
      <Card variant="rows">
        {records.map((record) => (
          <TrustAnchorRow
            key={record.id}
            record={record}
            subtitle={formatExpiry(getStoredCertificate(record))}
          />
        ))}
      </Card>
    </>
  );
}

function TrustAnchorRow({ record, subtitle }: { record: TrustedCertificateRecord; subtitle: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const certificate = getStoredCertificate(record);
  return (
    <>
      <ListRow
        icon={TRUST_ROLE_ICONS[record.role]}
        title={certificate.displayName}
        subtitle={subtitle}
        onPress={() => setIsSheetOpen(true)}
      />
      <TrustedCertificateSheet
        isOpen={isSheetOpen}
        title={certificate.displayName}
        trustRole={record.role}
        records={[record]}
        onClose={() => setIsSheetOpen(false)}
      >
        <CertificateDetails certificate={certificate} />
      </TrustedCertificateSheet>
    </>
  );
}
