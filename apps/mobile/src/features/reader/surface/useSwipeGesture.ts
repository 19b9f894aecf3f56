import type { ReaderBridge, Swipe } from '@tuckleaf/reader';
import { usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 10;
const VERTICAL_FAILURE_DISTANCE = 40;
/** A touch that starts this close to a side belongs to the system's back gesture. */
const SYSTEM_EDGE_WIDTH = 24;

function pickSwipe({ x, y, translationX, velocityX }: Swipe): Swipe {
  return { x, y, translationX, velocityX };
}

/** Recognises a horizontal swipe and streams it to the document, which curls the page. */
export function useSwipeGesture(bridge: ReaderBridge, isEnabled: boolean) {
  return usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE],
    hitSlop: { horizontal: -SYSTEM_EDGE_WIDTH },
    onUpdate: (event) => bridge.sendAction({ type: 'moveSwipe', swipe: pickSwipe(event) }),
    onDeactivate: (event) =>
      bridge.sendAction({ type: 'endSwipe', swipe: pickSwipe(event), isCancelled: event.canceled }),
  });
}
