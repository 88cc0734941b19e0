import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import {
  type HandwritingEditorOptions,
  useHandwritingEditor,
} from '@/hooks/appearance/use-handwriting-editor';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useIsTablet } from '@/hooks/use-is-tablet';
import type { Handwriting } from '@/types/signature-appearance.type';

import { CANVAS_ASPECT_RATIO, DrawingCanvas } from './DrawingCanvas';
import { DrawingTools } from './DrawingTools';
import { MarkPreview } from './MarkPreview';
import { TypedStylePicker } from './TypedStylePicker';

const HANDWRITING_KINDS = ['drawn', 'typed'] as const;

interface HandwritingEditorProps extends HandwritingEditorOptions {
  /** Whether `onSubmit` stores the handwriting as the user's appearance, which the screen then says. */
  isSaved: boolean;
  onSubmit: (handwriting: Handwriting) => Promise<void>;
  /** Also called after `onSubmit` resolves. */
  onClose: () => void;
}

/** A whole screen on which a signature or initials are drawn or typed. */
export function HandwritingEditor({ isSaved, onSubmit, onClose, ...options }: HandwritingEditorProps) {
  const { markType, signerName } = options;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { kind, setKind, drawing, typing, handwriting } = useHandwritingEditor(options);
  const submission = useAsyncAction(async () => {
    if (handwriting) await onSubmit(handwriting);
    onClose();
  });
  useHardwareBack(onClose);

  const headerProps = { title: t(`appearance.${markType}.title`), onLeadingPress: onClose };
  const kindOptions = HANDWRITING_KINDS.map((value) => ({ value, label: t(`appearance.kinds.${value}`) }));
  const kindControl = (
    <SegmentedControl
      label={t('appearance.kindLabel')}
      options={kindOptions}
      value={kind}
      onValueChange={setKind}
    />
  );
  const canvas = <DrawingCanvas strokes={drawing.strokes} onStrokeEnd={drawing.addStroke} />;
  const submitButton = (
    <Button
      label={t(`appearance.${markType}.${isSaved ? 'save' : 'use'}`)}
      isDisabled={!handwriting}
      isLoading={submission.isPending}
      onPress={submission.run}
    />
  );

  if (kind === 'drawn' && width > height && height <= SIZES.maxLandscapePhoneHeight) {
    const canvasHeight = height - insets.top - SIZES.headerBar - insets.bottom - 2 * SPACING.md;
    return (
      <Screen {...headerProps} isScrollable={false}>
        <View style={[styles.columns, { marginBottom: insets.bottom }]}>
          <View style={[styles.canvasColumn, { width: canvasHeight * CANVAS_ASPECT_RATIO }]}>{canvas}</View>
          <ScrollView style={styles.controlColumn} contentContainerStyle={styles.controls}>
            {kindControl}
            <DrawingTools drawing={drawing} />
            <View style={styles.submit}>{submitButton}</View>
          </ScrollView>
        </View>
      </Screen>
    );
  }
  return (
    <Screen {...headerProps} footer={submitButton}>
      {kindControl}
      {kind === 'typed' ? (
        <TypedStylePicker markType={markType} typing={typing} />
      ) : (
        <>
          {canvas}
          <DrawingTools drawing={drawing} />
          {!isTablet && <IconText icon={RotateCw} text={t('appearance.draw.rotateHint')} isCentered />}
        </>
      )}
      <SectionTitle title={t('appearance.previewTitle')} />
      <MarkPreview markType={markType} mark={handwriting?.mark} signerName={signerName} />
      <IconText
        icon={Lock}
        text={t(isSaved ? 'appearance.savedNote' : 'appearance.unsavedNote')}
        isCentered
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  canvasColumn: { flexShrink: 1, justifyContent: 'center' },
  controlColumn: { flex: 1, minWidth: 180 },
  controls: { flexGrow: 1, gap: SPACING.md },
  submit: { marginTop: 'auto' },
});
