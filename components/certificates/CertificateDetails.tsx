import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { SPACING } from '@/constants/spacing';
import type { Certificate, PublicKeyAlgorithm } from '@/core/pki/certificate.type';
import { formatDate } from '@/locales/format-date';

import { CertificateFingerprint } from './CertificateFingerprint';

function describeKey(t: TFunction, algorithm: PublicKeyAlgorithm): string {
  if (algorithm.name === 'rsa') return t('certificates.rsaKey', { bitLength: algorithm.modulusBitLength });
  return algorithm.name === 'ec'
    ? t('certificates.ecKey', { curve: algorithm.curve })
    : t('certificates.otherKey');
}

export function CertificateDetails({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const validityPeriod = t('certificates.validityPeriod', {
    notBefore: formatDate(certificate.notBefore),
    notAfter: formatDate(certificate.notAfter),
  });
  return (
    <View style={styles.container}>
      <CertificateFingerprint certificate={certificate} />
      <View>
        <LabelValueRow label={t('certificates.name')} value={certificate.displayName} hasDivider={false} />
        {certificate.emailAddresses.length > 0 && (
          <LabelValueRow label={t('certificates.email')} value={certificate.emailAddresses.join(', ')} />
        )}
        <LabelValueRow label={t('certificates.validity')} value={validityPeriod} />
        <LabelValueRow label={t('certificates.key')} value={describeKey(t, certificate.publicKeyAlgorithm)} />
        <LabelValueRow
          label={t('certificates.serialNumber')}
          value={certificate.serialNumber.toUpperCase()}
        />
        <LabelValueRow label={t('certificates.subject')} value={certificate.subject} />
        <LabelValueRow label={t('certificates.issuer')} value={certificate.issuer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
