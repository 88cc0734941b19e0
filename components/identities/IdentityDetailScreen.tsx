import { useTranslation } from 'react-i18next';

import { CertificateDetails } from '@/components/certificates/CertificateDetails';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useGoBack } from '@/hooks/use-go-back';
import { useIdentities } from '@/hooks/identities/use-identities';
import { useIdentityWarning } from '@/hooks/identities/use-identity-warning';
import { getStoredCertificate } from '@/services/trust/stored-certificate';
import type { IdentityRecord } from '@/types/identity.type';

import { DeleteIdentityButton } from './DeleteIdentityButton';
import { IdentityActions } from './IdentityActions';
import { IdentityCard } from './IdentityCard';
import { IdentityTrustCard } from './IdentityTrustCard';

interface IdentityDetailScreenProps {
  identity: IdentityRecord;
  /** A pane is rendered beside the list, which already shows the identity's card. */
  isPane?: boolean;
}

export function IdentityDetailScreen({ identity, isPane = false }: IdentityDetailScreenProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const warning = useIdentityWarning(identity);
  const [defaultIdentity] = useIdentities();
  const isDefault = identity.id === defaultIdentity?.id;

  return (
    <Screen
      title={isPane ? identity.label : t('identities.details.title')}
      leading={isPane ? 'none' : 'back'}
    >
      {!isPane && <IdentityCard identity={identity} isDefault={isDefault} />}
      {warning && <Banner {...warning} />}
      {warning?.tone !== 'error' && <IdentityTrustCard identity={identity} />}
      <IdentityActions identity={identity} isDefault={isDefault} />
      <SectionTitle title={t('identities.details.certificate')} />
      <Card>
        <CertificateDetails certificate={getStoredCertificate(identity)} />
      </Card>
      <DeleteIdentityButton identity={identity} onDeleted={isPane ? undefined : goBack} />
    </Screen>
  );
}
