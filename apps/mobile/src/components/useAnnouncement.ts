import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ScreenFocusContext } from './screen-focus';

/**
 * Speaks `message` through the screen reader when it appears or changes, unless its screen is
 * hidden. iOS has no live regions.
 */
export function useAnnouncement(message: string): void {
  const isScreenFocused = use(ScreenFocusContext);
  const speakMessage = useEffectEvent((text: string) => {
    if (isScreenFocused) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => speakMessage(message), [message]);
}
