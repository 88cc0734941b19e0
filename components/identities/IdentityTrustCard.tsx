import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateReviewSheet } from '@/components/certificates/CertificateReviewSheet';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useIdentityTrust } from '@/hooks/identities/use-identity-trust';
import type { IdentityRecord } from '@/types/identity.type';

export function IdentityTrustCard({ identity }: { identity: IdentityRecord }) {
  const { t } = useTranslation();
  const evaluation = useIdentityTrust(identity);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  if (!evaluation) return null;

  const trustedKind = identity.type === 'selfSigned' ? 'own' : 'trusted';
  return (
    <Card variant="rows">
      {evaluation.untrustedReason ? (
        <ListRow
          icon={ShieldAlert}
          tone="warning"
          title={t('identities.trust.untrusted')}
          subtitle={t('identities.trust.untrustedDescription')}
          onPress={() => setIsReviewOpen(true)}
        />
      ) : (
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title={t(`identities.trust.${trustedKind}`)}
          subtitle={t(`identities.trust.${trustedKind}Description`)}
        />
      )}
      <CertificateReviewSheet
        isOpen={isReviewOpen && evaluation.untrustedReason !== null}
        evaluation={evaluation}
        onClose={() => setIsReviewOpen(false)}
      />
    </Card>
  );
}
