import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SignerAvatar } from '@/components/ui/SignerAvatar';
import { SPACING } from '@/constants/spacing';
import type { SigningForm } from '@/hooks/sign/use-signing-form';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDateSigned } from '@/services/signing/signing-fields';
import type { SignerRecord } from '@/types/package.type';

const TURN_TONES = { signed: 'success', current: 'warning', later: 'neutral' } as const;

function SignerTurnRow({ signer, isCurrent }: { signer: SignerRecord; isCurrent: boolean }) {
  const { t } = useTranslation();
  const pendingState = isCurrent ? 'current' : 'later';
  const state = signer.state === 'signed' ? 'signed' : pendingState;
  return (
    <ListRow
      leading={<SignerAvatar order={signer.order} />}
      title={signer.certificateName ?? signer.name}
      trailing={<Badge tone={TURN_TONES[state]} label={t(`sign.list.turns.${state}`)} />}
    />
  );
}

/** What the signer does not fill: their dates, and the signing order. */
export function FieldListFooter({ form: { record, content, turn } }: { form: SigningForm }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const dateFields = content.fields.filter(
    ({ type, signerId }) => type === 'date' && signerId === turn.signer.id,
  );

  return (
    <View style={styles.footer}>
      {dateFields.length > 0 && (
        <>
          <SectionTitle title={t('sign.list.dateSection')} />
          <Card variant="rows">
            {dateFields.map((field, index) => (
              <LabelValueRow
                key={field.name}
                label={field.label}
                value={formatDateSigned(field, currentTime)}
                hasDivider={index > 0}
              />
            ))}
          </Card>
        </>
      )}
      {record.signers.length > 1 && (
        <>
          <SectionTitle title={t('sign.list.signerSection')} />
          <Card variant="rows">
            {record.signers.map((signer) => (
              <SignerTurnRow key={signer.id} signer={signer} isCurrent={signer.id === turn.signer.id} />
            ))}
          </Card>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
