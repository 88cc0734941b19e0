import { act, renderHook } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { LETTER_PAGE } from '@/dev/testing/layout-builders';
import { renderComponent } from '@/dev/testing/render-component';

import { useViewerGesture } from './use-viewer-gesture';
import { useViewport } from './use-viewport';

it('zooms in on a double tap whose first tap has already begun to zoom', async () => {
  const { result } = renderHook(() => {
    const viewport = useViewport([LETTER_PAGE]);
    return { viewport, gesture: useViewerGesture(viewport, {}) };
  });
  act(() => result.current.viewport.setSize({ width: 390, height: 600 }));
  const { gesture, viewport } = result.current;
  const fitTransform = viewport.targetTransform;
  const tap = gesture.toGestureArray().at(-1);
  if (!tap) throw new Error('The viewer has no tap gesture');
  await renderComponent(
    <GestureDetector gesture={gesture}>
      <View />
    </GestureDetector>,
  );

  for (const zoomFactor of [1, 1.5]) {
    viewport.transform.set({ ...fitTransform, scale: fitTransform.scale * zoomFactor });
    fireGestureHandler(tap, [{ x: 100, y: 100 }]);
  }
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(result.current.viewport.targetTransform.scale).toBeGreaterThan(2 * fitTransform.scale);
});
