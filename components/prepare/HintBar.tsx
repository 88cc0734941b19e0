import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, getSignerColor } from '@/constants/colors';
import { ICON_SIZES, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { canAddField } from '@/services/prepare/document-restrictions';
import { SELECT_MODE } from '@/services/prepare/editor-store';
import { assignPageFields, isOpenFormField } from '@/services/prepare/field-assignment';
import { getRectCenter } from '@/services/viewer/rect-math';
import { toPagePoint } from '@/services/viewer/viewport-transform';

interface HintProps {
  icon: LucideIcon;
  text: string;
  color: ColorName;
  backgroundColor: string;
  action?: { label: string; accessibleName?: string; onPress: () => void };
  closeAction?: { icon: LucideIcon; label: string; onPress: () => void };
}

function Hint({ icon: Icon, text, color, backgroundColor, action, closeAction }: HintProps) {
  const { colors } = useTheme();
  const textProps = { variant: 'smallStrong', color, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;
  useAnnouncement(closeAction && text);
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <Icon size={ICON_SIZES.sm} color={colors[color]} />
      <AppText {...textProps} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable aria-label={action.accessibleName} onPress={action.onPress} style={styles.action}>
          <AppText {...textProps} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {closeAction && <IconButton {...closeAction} iconSize={ICON_SIZES.md} color={color} />}
    </View>
  );
}

function IdleHint({ editor: { content, layout, setMode } }: { editor: PrepareEditor }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasFormFields = layout.fields.some(isOpenFormField);
  const action = { label: t('prepare.hint.details'), onPress: () => setMode({ kind: 'notices' }) };

  if (content.hasCalculations) {
    return (
      <Hint
        icon={TriangleAlert}
        text={t('prepare.notices.calculations.title')}
        color="warning"
        backgroundColor={colors.warningTint}
        action={action}
      />
    );
  }
  const emptyHint = content.permission === 'edit' ? 'addFields' : 'addSignatures';
  const placementHint = layout.fields.some(({ isNew }) => isNew) ? 'editFields' : emptyHint;
  return (
    <Hint
      icon={Hand}
      text={t(`prepare.hint.${hasFormFields ? 'formFields' : placementHint}`)}
      color="primary"
      backgroundColor={colors.primaryTint}
      action={hasFormFields || content.permission !== 'edit' ? action : undefined}
    />
  );
}

/** Says what a tap on the page will do. It is always present, so that the page never shifts under a finger. */
export function HintBar({ editor }: { editor: PrepareEditor }) {
  const { t } = useTranslation();
  const { mode, activeSigner, viewport } = editor;
  const modeProps = {
    icon: Pointer,
    color: 'onSigner',
    backgroundColor: getSignerColor(activeSigner.order),
  } as const;
  const exitMode = () => editor.setMode(SELECT_MODE);

  if (mode.kind === 'place') {
    const canAdd = canAddField(editor.content, mode.type);
    const center = toPagePoint(viewport.targetTransform, getRectCenter(viewport.layout.contentArea));
    return (
      <Hint
        {...modeProps}
        text={t(canAdd ? 'prepare.hint.place' : 'prepare.hint.placeOnFormField', {
          fieldType: t(`fields.types.${mode.type}`),
        })}
        action={
          canAdd
            ? {
                label: t('prepare.hint.placeInCenter'),
                accessibleName: t('prepare.hint.placeInCenterLabel'),
                onPress: () => editor.placeFieldAt(mode.type, center),
              }
            : undefined
        }
        closeAction={{ icon: X, label: t('common.cancel'), onPress: exitMode }}
      />
    );
  }
  if (mode.kind === 'assign') {
    return (
      <Hint
        {...modeProps}
        text={t('prepare.hint.assign', { signerName: activeSigner.shortName })}
        action={{
          label: t('prepare.hint.assignPage'),
          onPress: () =>
            editor.applyEdit((layout) => assignPageFields(layout, viewport.pageIndex, activeSigner.id)),
        }}
        closeAction={{ icon: Check, label: t('prepare.hint.stopAssigning'), onPress: exitMode }}
      />
    );
  }
  if (mode.kind === 'adjust' && editor.selectedWidget) {
    return (
      <Hint
        {...modeProps}
        icon={Move}
        text={t('prepare.field.adjust')}
        closeAction={{ icon: Check, label: t('prepare.adjust.finish'), onPress: exitMode }}
      />
    );
  }
  return <IdleHint editor={editor} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1, marginHorizontal: SPACING.sm },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
});
