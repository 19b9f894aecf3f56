import { useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const DRAG_START_DISTANCE = 8;
const CLOSE_DISTANCE = 90;
/** In points per millisecond. */
const CLOSE_VELOCITY = 0.8;

/** Lets a downward drag move a sheet and, past a threshold, close it. */
export function useSheetDrag(onClose: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(() => {
    const resetOffset = (delay: number) =>
      Animated.timing(dragOffset, {
        toValue: 0,
        delay,
        duration: 160,
        useNativeDriver: true,
      }).start();

    return PanResponder.create({
      // A modal claims every touch that starts unclaimed, so the move phase would be too late.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(0, dy)),
      onPanResponderRelease(_event, { dy, vy }) {
        const shouldClose =
          dy > CLOSE_DISTANCE || (dy > DRAG_START_DISTANCE && vy > CLOSE_VELOCITY);
        if (shouldClose) onClose();
        resetOffset(shouldClose ? 200 : 0);
      },
      onPanResponderTerminate: () => resetOffset(0),
    });
  }, [dragOffset, onClose]);

  return { dragOffset, panHandlers };
}
