import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { FieldChange, SignatureVerification } from '@/core/package/verification.type';
import { createThemedStyles } from '@/hooks/use-theme';
import type { FieldRecord } from '@/types/package-content.type';

import { ModificationList } from './ModificationList';

interface ChangesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  signature: SignatureVerification;
  fields: readonly FieldRecord[];
}

/** A checkbox, radio group or dropdown stores a state name or a code, which the page does not show. */
function formatFieldValue(t: TFunction, field: FieldRecord | undefined, value: string): string {
  if (field?.type === 'checkbox')
    return t(value === '' ? 'inspector.changes.unchecked' : 'inspector.changes.checked');
  if (value === '') return t('inspector.changes.empty');
  return field?.options.find((option) => option.value === value)?.label ?? value;
}

function FieldChangeRow({ change, field }: { change: FieldChange; field: FieldRecord | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, fieldLabel } = change;
  const newValue = formatFieldValue(t, field, change.newValue);

  return (
    <View role="group" aria-label={fieldLabel} style={styles.change}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{fieldLabel}</AppText>
        {kind !== 'filled' && (
          <AppText variant="small" color={kind === 'signed' ? 'textSecondary' : 'warning'}>
            {t(`inspector.changes.${kind}`)}
          </AppText>
        )}
      </View>
      {kind === 'appearanceChanged' && (
        <LabelValueRow label={t('inspector.changes.value')} value={newValue} />
      )}
      {kind === 'filled' && (
        <>
          <LabelValueRow
            label={t('inspector.changes.before')}
            value={formatFieldValue(t, field, change.oldValue)}
          />
          <LabelValueRow label={t('inspector.changes.after')} value={newValue} />
        </>
      )}
    </View>
  );
}

export function ChangesSheet({ isOpen, onClose, signature, fields }: ChangesSheetProps) {
  const { t } = useTranslation();
  const { modifications, laterFieldChanges } = signature;
  const fieldsByName = new Map(fields.map((field) => [field.name, field]));
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('inspector.changes.title')}>
      {modifications.length > 0 && <SectionTitle title={t('inspector.changes.forbidden')} />}
      <ModificationList modifications={modifications} />
      {laterFieldChanges.length > 0 && <SectionTitle title={t('inspector.changes.fields')} />}
      {laterFieldChanges.map((change, index) => (
        <FieldChangeRow key={index} change={change} field={fieldsByName.get(change.fieldName)} />
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  change: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.md,
  },
  heading: { paddingVertical: SPACING.sm },
}));
