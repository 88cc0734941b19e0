import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/spacing';
import { formatDate } from '@/locales/format-date';
import type { CardCandidate } from '@/services/cards/card-identity';

interface CandidateRowProps {
  candidate: CardCandidate;
  isSelected: boolean;
  onSelect: () => void;
}

const SLOT_ICONS = { '9C': Signature, '9A': FingerprintPattern, '9D': LockKeyhole };

export function CandidateRow({
  candidate: { slot, certificate, refusal },
  isSelected,
  onSelect,
}: CandidateRowProps) {
  const { t } = useTranslation();
  const refusalLabel =
    refusal && t(`cards.add.unavailable.${refusal.code}`, { defaultValue: t('cards.add.unavailable.other') });
  const badgeLabel = refusalLabel ?? (slot === '9C' ? t('cards.add.recommended') : null);
  const rowProps = {
    icon: SLOT_ICONS[slot],
    title: t(`cards.add.slot.${slot}`),
    subtitle: certificate.issuerCommonName,
  };

  const details = (
    <>
      <AppText variant="small" color="textSecondary">
        {t('cards.add.validity', {
          start: formatDate(certificate.notBefore),
          end: formatDate(certificate.notAfter),
        })}
      </AppText>
      {badgeLabel !== null && (
        <View style={styles.badge}>
          <Badge label={badgeLabel} tone={refusal ? 'neutral' : 'success'} />
        </View>
      )}
    </>
  );

  return (
    <Card variant="rows" isSelected={isSelected}>
      {refusal ? (
        <ListRow {...rowProps} tone="neutral">
          {details}
        </ListRow>
      ) : (
        <ChoiceRow {...rowProps} role="radio" isChecked={isSelected} onPress={onSelect}>
          {details}
        </ChoiceRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: SPACING.xs } });
