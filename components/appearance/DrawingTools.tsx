import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import type { Drawing } from '@/hooks/appearance/use-handwriting-editor';

export function DrawingTools({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const actions = [
    { icon: Undo, label: t('appearance.draw.undo'), isDisabled: !drawing.canUndo, onPress: drawing.undoEdit },
    {
      icon: Eraser,
      label: t('appearance.draw.clear'),
      isDisabled: drawing.strokes.length === 0,
      onPress: drawing.clearStrokes,
    },
  ];
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} {...action} variant="secondary" size="medium" style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
