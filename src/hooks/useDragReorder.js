import { useCallback } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { durations } from "../theme";

export const DRAG_DELAY_MS = 350;

/** Returns the index of the row at `y`, or of the nearest row if `y` is outside the list. */
function findRowIndex(rowIds, heightsById, y) {
  "worklet";
  let bottom = 0;
  for (let index = 0; index < rowIds.length; index += 1) {
    bottom += heightsById[rowIds[index]];
    if (y < bottom) return index;
  }
  return rowIds.length - 1;
}

/**
 * Reorders a column of rows by long press and drag. `gesture` goes on the column, each row reports
 * to `setRowHeight(rowId, height)`, and `drag` is the argument of `useDragStyle`. A dropped row
 * stays displaced until the promise of `onMove(fromIndex, toIndex)` resolves.
 */
export function useDragReorder(rowIds, onMove) {
  const heightsById = useSharedValue({});
  const drag = useSharedValue(null);

  const setRowHeight = useCallback(
    (rowId, height) =>
      heightsById.modify((heights) => {
        "worklet";
        return { ...heights, [rowId]: height };
      }),
    [heightsById],
  );

  async function finishDrag({ fromIndex, toIndex }, isDropped) {
    if (isDropped && fromIndex !== toIndex) await onMove(fromIndex, toIndex);
    drag.set(null);
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(({ y }) => {
      const fromIndex = findRowIndex(rowIds, heightsById.get(), y);
      const height = heightsById.get()[rowIds[fromIndex]];
      drag.set({ fromIndex, toIndex: fromIndex, height, translationY: 0 });
    })
    .onUpdate(({ y, translationY }) => {
      const toIndex = findRowIndex(rowIds, heightsById.get(), y);
      drag.set({ ...drag.get(), toIndex, translationY });
    })
    .onEnd((event, isDropped) => {
      scheduleOnRN(finishDrag, drag.get(), isDropped);
    });

  return { gesture, drag, setRowHeight };
}

/** Returns the style that moves the row at `index` with the pointer, or out of the dragged row's way. */
export function useDragStyle(drag, index) {
  return useAnimatedStyle(() => {
    const createStyle = (translateY, isDragged) => ({
      zIndex: isDragged ? 1 : 0,
      transform: [{ translateY }, { scale: isDragged ? 1.03 : 1 }],
    });
    if (!drag.get()) return createStyle(0, false);

    const { fromIndex, toIndex, height, translationY } = drag.get();
    if (index === fromIndex) return createStyle(translationY, true);

    let offset = 0;
    if (index > fromIndex && index <= toIndex) offset = -height;
    if (index < fromIndex && index >= toIndex) offset = height;
    return createStyle(
      withTiming(offset, { duration: durations.short }),
      false,
    );
  });
}
