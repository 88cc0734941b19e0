import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/spacing';
import type { FieldDrag } from '@/hooks/prepare/use-field-drag';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';

import { AddSignerButton } from './AddSignerButton';
import { AdjustControls } from './AdjustControls';
import { FieldPalette } from './FieldPalette';
import { FieldSettings } from './FieldSettings';
import { OrderConflictBanner } from './OrderConflictBanner';
import { SignerList } from './SignerList';

const PANEL_WIDTH = 340;

function SelectedFieldControls({ editor }: { editor: PrepareEditor }) {
  const { t } = useTranslation();
  const { selectedWidget, mode } = editor;
  if (!selectedWidget) {
    return (
      <AppText variant="small" color="textSecondary">
        {t('prepare.field.nothingSelected')}
      </AppText>
    );
  }
  if (mode.kind === 'adjust') return <AdjustControls editor={editor} selectedWidget={selectedWidget} />;

  const { field } = selectedWidget;
  return (
    <>
      {field.signerId === null && (
        <AppText variant="bodyStrong" numberOfLines={3}>
          {field.label}
        </AppText>
      )}
      <FieldSettings editor={editor} field={field} />
    </>
  );
}

/** The tablet's signers, palette and field settings. */
export function SidePanel({ editor, drag }: { editor: PrepareEditor; drag: FieldDrag }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const settingsOffset = useRef(0);
  const { mode } = editor;

  // Also runs when the keyboard shrinks the panel, which would otherwise hide the focused input.
  const revealSettings = useCallback(() => {
    if (mode.kind === 'settings' || mode.kind === 'adjust')
      scrollViewRef.current?.scrollTo({ y: settingsOffset.current });
  }, [mode]);
  useEffect(revealSettings, [revealSettings]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealSettings}
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      <View
        style={styles.tools}
        onLayout={({ nativeEvent }) => {
          settingsOffset.current = nativeEvent.layout.y + nativeEvent.layout.height;
        }}
      >
        <SectionTitle title={t('prepare.signers.title')} />
        <Card variant="rows" style={styles.signerCard}>
          <SignerList editor={editor} />
          <AddSignerButton editor={editor} />
        </Card>
        <OrderConflictBanner editor={editor} />
        <SectionTitle title={t('prepare.palette.title', { signerName: editor.activeSigner.shortName })} />
        <FieldPalette editor={editor} drag={drag} variant="grid" />
      </View>
      <SectionTitle title={t('prepare.field.selected')} />
      <Card>
        <SelectedFieldControls editor={editor} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, width: PANEL_WIDTH },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  tools: { gap: SPACING.sm },
  signerCard: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: 0 },
});
