import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { clampNumber } from '@/services/viewer/rect-math';

interface SortableRowOptions {
  rowId: string;
  /** The row's index in the rendered list. */
  index: number;
  rowHeight: number;
  /** The ids of all rows, in the order that the current drag would produce. */
  orderedIds: SharedValue<string[]>;
  onDrop: (targetIndex: number) => void;
}

/** Returns the gesture for a row's drag handle, and the style that positions the row from the list's top. */
export function useSortableRow({ rowId, index, rowHeight, orderedIds, onDrop }: SortableRowOptions) {
  const draggedY = useSharedValue<number | null>(null);

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      const ids = orderedIds.get().filter((id) => id !== rowId);
      const y = clampNumber(index * rowHeight + translationY, 0, ids.length * rowHeight);
      const targetIndex = Math.round(y / rowHeight);
      draggedY.set(y);
      if (orderedIds.get()[targetIndex] === rowId) return;
      ids.splice(targetIndex, 0, rowId);
      orderedIds.set(ids);
    })
    .onEnd(() => {
      draggedY.set(null);
      scheduleOnRN(onDrop, orderedIds.get().indexOf(rowId));
    });

  const rowStyle = useAnimatedStyle(() => {
    const y = draggedY.get();
    // A new row is rendered before `orderedIds` includes it.
    const orderedIndex = orderedIds.get().includes(rowId) ? orderedIds.get().indexOf(rowId) : index;
    return {
      zIndex: y === null ? 0 : 1,
      transform: [
        { translateY: y ?? withTiming(orderedIndex * rowHeight, { duration: TRANSITION_DURATION_MS }) },
        { scale: y === null ? 1 : 1.02 },
      ],
    };
  });

  return { gesture, rowStyle };
}
