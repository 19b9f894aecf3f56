import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Keyboard } from 'react-native';

import { SheetQueueContext } from './sheet-queue';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 150;

/** Keeps a sheet presented during its exit. `progress` runs from 0 (hidden) to 1 (open). */
export function useSheetTransition(isOpen: boolean, onClosed: (() => void) | undefined) {
  const enqueueSheet = useRequiredContext(SheetQueueContext, 'SheetQueueContext');
  const [isPresented, setIsPresented] = useState(false);
  const [hasEntered, setHasEntered] = useState(false);
  const [progress] = useState(() => new Animated.Value(0));
  const notifyClosed = useEffectEvent(() => onClosed?.());
  const isQueued = isOpen || isPresented;

  useEffect(() => {
    if (!isQueued) return;
    return enqueueSheet({
      onReady() {
        // A KeyboardAvoidingView ignores a keyboard that was shown before it mounted.
        if (Keyboard.isVisible()) Keyboard.dismiss();
        setIsPresented(true);
      },
      onDismissed: () => notifyClosed(),
    });
  }, [isQueued, enqueueSheet]);

  useEffect(() => {
    if (!isPresented) return;
    const duration = isOpen ? ENTER_DURATION_MS : EXIT_DURATION_MS;
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    const timeoutId = setTimeout(() => {
      setHasEntered(isOpen);
      setIsPresented(isOpen);
    }, duration);
    return () => {
      animation.stop();
      clearTimeout(timeoutId);
    };
  }, [isOpen, isPresented, progress]);

  return { isPresented, hasEntered, progress };
}
