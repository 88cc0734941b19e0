import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { SigningForm } from '@/hooks/sign/use-signing-form';
import { createThemedStyles } from '@/hooks/use-theme';
import { findEmptyRequiredFields } from '@/services/signing/signing-draft';
import { getFieldStep } from '@/services/signing/signing-fields';

/** Finish is always available. It becomes the main action on the last field, or once nothing required is empty. */
export function StepButtons({ form, finishAction }: { form: SigningForm; finishAction: ButtonAction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeField, draft, fields, selectField } = form;
  const { previousField, nextField } = activeField ? getFieldStep(fields, activeField) : {};
  const isFinishPrimary = !nextField || findEmptyRequiredFields(draft, fields).length === 0;

  return (
    <View style={styles.row}>
      {previousField && (
        <IconButton
          icon={ChevronLeft}
          label={t('sign.previousField')}
          color="primary"
          onPress={() => selectField(previousField, 'navigation')}
          style={styles.previousButton}
        />
      )}
      {nextField && (
        <Button
          label={t('sign.nextField')}
          variant={isFinishPrimary ? 'secondary' : 'primary'}
          onPress={() => selectField(nextField, 'navigation')}
          style={styles.button}
        />
      )}
      <Button {...finishAction} variant={isFinishPrimary ? 'primary' : 'secondary'} style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  previousButton: { width: SIZES.largeButton, borderRadius: RADII.pill, backgroundColor: colors.primaryTint },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
}));
