import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 480;

/** Whether the window is as short as that of a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}
