import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignerSection } from '@/components/package/SignerSection';
import { Card } from '@/components/ui/Card';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/spacing';
import type { SigningForm } from '@/hooks/sign/use-signing-form';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDateSigned } from '@/services/signing/signing-fields';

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
      {record.signers.length > 1 && <SignerSection record={record} content={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
