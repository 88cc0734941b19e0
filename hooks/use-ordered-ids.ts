import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** Returns the `orderedIds` that the rows of one sortable list share. It follows `rows` between drags. */
export function useOrderedIds(rows: readonly { id: string }[]): SharedValue<string[]> {
  const orderedIds = useSharedValue(rows.map(({ id }) => id));
  useEffect(() => orderedIds.set(rows.map(({ id }) => id)), [orderedIds, rows]);
  return orderedIds;
}
