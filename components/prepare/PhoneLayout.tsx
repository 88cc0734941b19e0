import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/use-theme';
import { SELECT_MODE } from '@/services/prepare/editor-store';

import { AdjustControls } from './AdjustControls';
import { FieldPalette } from './FieldPalette';
import { FieldSettings } from './FieldSettings';
import { HintBar } from './HintBar';
import { PrepareCanvas, type PrepareCanvasProps } from './PrepareCanvas';
import { SignerBar } from './SignerBar';

/** The page, with the signers and the palette below it within reach of a thumb. */
export function PhoneLayout({ uri, editor, drag }: PrepareCanvasProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { mode, selectedWidget } = editor;
  const field = selectedWidget?.field;

  return (
    <>
      <HintBar editor={editor} />
      <PrepareCanvas uri={uri} editor={editor} drag={drag} />
      <View style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
        {mode.kind === 'adjust' && selectedWidget ? (
          <View style={styles.adjustControls}>
            <AdjustControls editor={editor} selectedWidget={selectedWidget} />
          </View>
        ) : (
          <>
            <SignerBar editor={editor} />
            <FieldPalette editor={editor} drag={drag} variant="row" />
          </>
        )}
      </View>
      <Sheet
        isOpen={mode.kind === 'settings' && field !== undefined}
        onClose={() => editor.setMode(SELECT_MODE)}
        title={field && !field.isNew ? field.label : t('prepare.field.settings')}
      >
        {field && <FieldSettings editor={editor} field={field} />}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bottomBar: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  adjustControls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
