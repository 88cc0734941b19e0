import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { getStoredCertificate } from '@/services/trust/stored-certificate';
import type { TrustedCertificateRecord } from '@/types/trusted-certificate.type';

import { IntermediateCountCard } from './IntermediateCountCard';
import { TrustedCertificateSheet } from './TrustedCertificateSheet';

export function IntermediateSection({ records }: { records: TrustedCertificateRecord[] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionTitle title={t('trust.sections.intermediate')} />
      <IntermediateCountCard count={records.length} onPress={() => setIsSheetOpen(true)} />
      <TrustedCertificateSheet
        isOpen={isSheetOpen}
        title={t('trust.sections.intermediate')}
        trustRole="intermediate"
        records={records}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText color="textSecondary">{t('trust.intermediateExplanation')}</AppText>
        <View>
          {records.map((record) => {
            const { displayName, issuerCommonName } = getStoredCertificate(record);
            const subtitle = t('trust.issuedBy', { issuer: issuerCommonName });
            return <ListRow key={record.id} title={displayName} subtitle={subtitle} />;
          })}
        </View>
      </TrustedCertificateSheet>
    </>
  );
}
