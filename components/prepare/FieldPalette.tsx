import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { FIELD_ICONS } from '@/components/fields/field-icons';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { getSignerColor } from '@/constants/colors';
import { SHADOWS } from '@/constants/shadows';
import { ICON_SIZES, RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { PLACEABLE_FIELD_TYPES, type PlaceableFieldType } from '@/core/package/manifest.schema';
import type { FieldDrag } from '@/hooks/prepare/use-field-drag';
import { usePaletteGesture } from '@/hooks/prepare/use-palette-gesture';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { SELECT_MODE } from '@/services/prepare/editor-store';

import { getFieldColors } from './field-colors';

interface FieldPaletteProps {
  editor: PrepareEditor;
  drag: FieldDrag;
  variant: 'row' | 'grid';
}

function useTileColors(editor: PrepareEditor, isAllowed: boolean, isActive: boolean) {
  const { colors, isDark } = useTheme();
  const signerColor = getSignerColor(editor.activeSigner.order);
  if (!isAllowed) return { backgroundColor: colors.neutralTint, iconColor: colors.controlBorder };
  if (isActive) return { backgroundColor: colors.accent, iconColor: colors.onAccent };
  // The signer colors are too dark to draw with on a dark surface.
  if (isDark) return { backgroundColor: signerColor, iconColor: colors.onSigner };
  return { backgroundColor: getFieldColors(editor.activeSigner).backgroundColor, iconColor: signerColor };
}

function PaletteItem({ editor, drag, variant, type }: FieldPaletteProps & { type: PlaceableFieldType }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gesture, itemRef, isAllowed, isDragging } = usePaletteGesture(editor, drag, type);
  const isActive = editor.mode.kind === 'place' && editor.mode.type === type;
  const { backgroundColor, iconColor } = useTileColors(editor, isAllowed, isActive);
  const Icon = isAllowed ? FIELD_ICONS[type] : Lock;
  const fieldType = t(`fields.types.${type}`);
  const isRow = variant === 'row';

  function handlePress() {
    if (isDragging.get()) return;
    if (isAllowed) editor.selectField(null, isActive ? SELECT_MODE : { kind: 'place', type });
    else editor.setMode({ kind: 'notices' });
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View ref={itemRef} collapsable={false} style={isRow ? styles.rowItem : styles.gridItem}>
        <Touchable
          aria-label={t('prepare.palette.addField', { fieldType })}
          accessibilityHint={isAllowed ? undefined : t('prepare.palette.notAllowed')}
          accessibilityState={{ selected: isActive }}
          onPress={handlePress}
          style={isRow ? styles.rowButton : styles.gridButton}
        >
          <View style={[isRow ? styles.rowTile : styles.gridTile, { backgroundColor }]}>
            <Icon size={isRow ? ICON_SIZES.lg : ICON_SIZES.md} color={iconColor} />
          </View>
          <AppText
            variant={isRow ? 'caption' : 'smallStrong'}
            color={isAllowed ? 'text' : 'textSecondary'}
            align={isRow ? 'center' : undefined}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {fieldType}
          </AppText>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

/** The field types. One is dragged onto the page, or tapped and then placed with a tap on the page. */
export function FieldPalette(props: FieldPaletteProps) {
  const styles = useStyles();
  return (
    <View style={styles[props.variant]}>
      {PLACEABLE_FIELD_TYPES.map((type) => (
        <PaletteItem key={type} {...props} type={type} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  rowItem: { flex: 1 },
  rowButton: { alignItems: 'center', gap: SPACING.xs },
  rowTile: { padding: SPACING.md, borderRadius: RADII.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm },
  gridItem: { width: '48.6%' },
  gridButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 6,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  gridTile: { padding: 6, borderRadius: RADII.sm },
  label: { flexShrink: 1 },
}));
