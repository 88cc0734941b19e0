import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CertificateDetails } from '@/components/certificates/CertificateDetails';
import { TRUST_ROLE_ICONS } from '@/components/trust/trust-icons';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Certificate } from '@/core/pki/certificate.type';

const ROLE_ICONS = {
  signer: UserRound,
  authority: TRUST_ROLE_ICONS.intermediate,
  root: TRUST_ROLE_ICONS.root,
};

interface ChainSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Signer first. */
  chain: readonly Certificate[];
}

function getChainRole({ isSelfIssued }: Certificate, index: number) {
  if (index === 0) return 'signer';
  return isSelfIssued ? 'root' : 'authority';
}

function ChainContent({ chain }: Pick<ChainSheetProps, 'chain'>) {
  const { t } = useTranslation();
  const [selectedCertificate, setSelectedCertificate] = useState(chain[0]);
  return (
    <>
      <View role="radiogroup" aria-label={t('inspector.chain.title')}>
        {chain.map((certificate, index) => (
          <ChoiceRow
            key={index}
            role="radio"
            icon={ROLE_ICONS[getChainRole(certificate, index)]}
            title={certificate.displayName}
            subtitle={t(`inspector.chain.${getChainRole(certificate, index)}`)}
            isChecked={certificate === selectedCertificate}
            onPress={() => setSelectedCertificate(certificate)}
          />
        ))}
      </View>
      {selectedCertificate && <CertificateDetails certificate={selectedCertificate} />}
    </>
  );
}

export function ChainSheet({ isOpen, onClose, chain }: ChainSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('inspector.chain.title')}>
      <ChainContent chain={chain} />
    </Sheet>
  );
}
