import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { LIGHT_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { Point } from '@/core/pdf/page-geometry';
import { CANVAS_SIZE, createStrokePath, extendStroke, STROKE_WIDTH } from '@/services/appearance/drawn-mark';
import type { Stroke } from '@/types/signature-appearance.type';

export const CANVAS_ASPECT_RATIO = CANVAS_SIZE.width / CANVAS_SIZE.height;

const AnimatedPath = Animated.createAnimatedComponent(Path);
const STROKE_PROPS = {
  fill: 'none',
  stroke: LIGHT_COLORS.onPage,
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface DrawingCanvasProps {
  strokes: readonly Stroke[];
  onStrokeEnd: (stroke: Stroke) => void;
}

/** The active stroke is drawn on the UI thread, and passed to React when it ends. */
export function DrawingCanvas({ strokes, onStrokeEnd }: DrawingCanvasProps) {
  const { t } = useTranslation();
  const [unitsPerPoint, setUnitsPerPoint] = useState(1);
  const activeStroke = useSharedValue<Stroke>([]);
  const isDrawing = useSharedValue(false);
  const activePathProps = useAnimatedProps(() => ({ d: createStrokePath(activeStroke.get()) }));

  // An ended stroke stays visible until `strokes` includes it, so that it does not flicker.
  useEffect(() => {
    if (!isDrawing.get()) activeStroke.set([]);
  }, [activeStroke, isDrawing, strokes]);

  function addSample(stroke: Stroke, { x, y }: Point) {
    'worklet';
    activeStroke.set(extendStroke(stroke, { x: x * unitsPerPoint, y: y * unitsPerPoint }));
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      isDrawing.set(true);
      addSample([], event);
    })
    .onUpdate((event) => addSample(activeStroke.get(), event))
    .onFinalize(() => {
      isDrawing.set(false);
      scheduleOnRN(onStrokeEnd, activeStroke.get());
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('appearance.draw.canvas')}
        accessibilityHint={t('appearance.draw.canvasHint')}
        collapsable={false}
        onLayout={({ nativeEvent }) => setUnitsPerPoint(CANVAS_SIZE.width / nativeEvent.layout.width)}
        style={styles.canvas}
      >
        <View style={styles.baseline}>
          <AppText variant="small" align="center" numberOfLines={1} style={styles.instruction}>
            {t('appearance.draw.instruction')}
          </AppText>
        </View>
        <View style={styles.strokes}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE.width} ${CANVAS_SIZE.height}`}>
            <Path {...STROKE_PROPS} d={strokes.map(createStrokePath).join('')} />
            <AnimatedPath {...STROKE_PROPS} animatedProps={activePathProps} />
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: '100%',
    aspectRatio: CANVAS_ASPECT_RATIO,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: LIGHT_COLORS.controlBorder,
    borderRadius: RADII.lg,
    backgroundColor: LIGHT_COLORS.page,
  },
  baseline: {
    position: 'absolute',
    top: '74%',
    left: SPACING.xxl,
    right: SPACING.xxl,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: LIGHT_COLORS.track,
  },
  instruction: { color: LIGHT_COLORS.textSecondary },
  strokes: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
