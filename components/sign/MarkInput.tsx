import CircleCheck from 'lucide-react-native/icons/circle-check';
import PenTool from 'lucide-react-native/icons/pen-tool';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MarkImage } from '@/components/appearance/MarkImage';
import { FIELD_ICONS } from '@/components/fields/field-icons';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconText } from '@/components/ui/IconText';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZES, RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { FieldRecord } from '@/types/package-content.type';
import type { MarkType } from '@/types/signature-appearance.type';

import type { FormProps } from './fill-layout-props.type';

interface MarkInputProps extends FormProps {
  field: FieldRecord;
  markType: MarkType;
}

function MarkTile({ form, markActions, field, markType }: MarkInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const appliedMark = form.draft.marks.get(field.name);

  if (appliedMark) {
    return (
      <View style={[styles.tile, styles.appliedTile]}>
        <View style={styles.appliedContent}>
          <MarkImage mark={appliedMark.mark} color={colors.text} style={styles.image} />
          <IconText
            icon={CircleCheck}
            text={t(`sign.mark.${markType}.applied`)}
            variant="smallStrong"
            color="success"
            isCentered
          />
        </View>
        <IconButton
          icon={X}
          iconSize={ICON_SIZES.md}
          label={t(`appearance.${markType}.remove`)}
          onPress={() => form.setMark([field], null)}
        />
      </View>
    );
  }

  function signField() {
    form.selectField(field, 'input');
    markActions.signByTap(field, markType);
  }

  const reusableMark = markActions.getReusableMark(markType);
  const Icon = FIELD_ICONS[markType];
  return (
    <Touchable onPress={signField} style={[styles.tile, styles.tapTile]}>
      {reusableMark ? (
        <MarkImage mark={reusableMark.mark} color={colors.text} style={styles.image} />
      ) : (
        <Icon size={ICON_SIZES.lg} color={colors.primary} />
      )}
      <AppText variant="smallStrong" color="primary" align="center">
        {t(reusableMark ? `sign.mark.${markType}.apply` : `appearance.${markType}.create`)}
      </AppText>
    </Touchable>
  );
}

/** Tap-to-sign and Draw, for a signature or initials field. */
export function MarkInput(props: MarkInputProps) {
  const { form, markActions, field, markType } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { marks } = form.draft;
  const appliedInitials =
    markType === 'initials' && field === form.activeField ? marks.get(field.name) : undefined;
  const emptyInitialsFields = form.fields.filter(({ name, type }) => type === 'initials' && !marks.has(name));

  return (
    <View role="group" aria-label={field.label}>
      <View style={styles.row}>
        <MarkTile {...props} />
        <Touchable onPress={() => markActions.openEditor(field, markType, 'drawn')} style={styles.tile}>
          <PenTool size={ICON_SIZES.lg} color={colors.primary} />
          <AppText variant="smallStrong" color="primary">
            {t('sign.mark.draw')}
          </AppText>
        </Touchable>
      </View>
      {appliedInitials && emptyInitialsFields.length > 0 && (
        <Button
          variant="text"
          size="medium"
          label={t('sign.mark.initialRemaining', { count: emptyInitialsFields.length })}
          onPress={() => form.setMark(emptyInitialsFields, appliedInitials)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 84,
    minHeight: 78,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: RADII.md,
  },
  tapTile: { flex: 1, borderColor: colors.primary },
  appliedTile: { flex: 1, flexDirection: 'row', gap: 0, paddingRight: 0, borderColor: colors.success },
  appliedContent: { flex: 1, gap: SPACING.xs },
  image: { alignSelf: 'stretch', height: 36 },
}));
