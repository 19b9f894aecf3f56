import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 150;
/** The time that the system gets to remove a modal before anything else is presented. */
const DISMISSAL_DELAY_MS = 60;

/** iOS refuses to present a modal or a file dialog until the previous modal has gone. */
let pendingDismissal = Promise.resolve();

/** Keeps a sheet presented during its exit. `progress` runs from 0 (hidden) to 1 (open). */
export function useSheetTransition(isOpen: boolean, onClosed: (() => void) | undefined) {
  const [isPresented, setIsPresented] = useState(false);
  const [progress] = useState(() => new Animated.Value(0));
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // A layout effect, so that a closing sheet is registered before a sibling's opening effect runs.
  useLayoutEffect(() => {
    if (!isPresented) return;
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: isOpen ? ENTER_DURATION_MS : EXIT_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    if (isOpen) return () => animation.stop();

    pendingDismissal = new Promise((resolve) => {
      setTimeout(resolve, EXIT_DURATION_MS + DISMISSAL_DELAY_MS);
    });
    const timeoutId = setTimeout(() => {
      setIsPresented(false);
      setTimeout(notifyClosed, DISMISSAL_DELAY_MS);
    }, EXIT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isPresented, progress]);

  useEffect(() => {
    let isCancelled = false;
    if (isOpen) {
      void pendingDismissal.then(() => {
        if (!isCancelled) setIsPresented(true);
      });
    }
    return () => {
      isCancelled = true;
    };
  }, [isOpen]);

  return { isPresented, progress };
}
