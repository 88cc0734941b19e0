import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconText } from '@/components/ui/IconText';
import { SPACING } from '@/constants/spacing';
import type { SignatureFact } from '@/services/library/signature-facts';
import type { ReportedSignature } from '@/services/library/signature-report';

const TONE_ICONS = { success: CircleCheck, neutral: CircleMinus, warning: CircleAlert, error: CircleX };

const FACT_TONES: Record<SignatureFact, keyof typeof TONE_ICONS> = {
  contentUnchanged: 'success',
  contentChanged: 'error',
  forbiddenChanges: 'error',
  unreadable: 'error',
  valuesReplaced: 'warning',
  trustedRoot: 'success',
  pinned: 'success',
  ownSelfSigned: 'warning',
  selfSigned: 'warning',
  unknownIssuer: 'warning',
  invalidPath: 'warning',
  usageNotPermitted: 'warning',
  weakAlgorithm: 'warning',
  certificateCurrent: 'success',
  notYetValid: 'warning',
  invalidAtSigning: 'warning',
  expired: 'warning',
  expiredValidAtSigning: 'warning',
  expiredInvalidAtSigning: 'error',
  nameMismatch: 'warning',
  timeOutOfOrder: 'warning',
  revocationNotChecked: 'neutral',
};

export function SignatureFacts({ signature: { facts, signer } }: { signature: ReportedSignature }) {
  const { t } = useTranslation();
  return (
    <View style={styles.facts}>
      {facts.map((fact) => (
        <IconText
          key={fact}
          icon={TONE_ICONS[FACT_TONES[fact]]}
          iconColor={FACT_TONES[fact]}
          color="text"
          text={t(`inspector.facts.${fact}`, { signerName: signer?.name ?? '' })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: SPACING.xs } });
