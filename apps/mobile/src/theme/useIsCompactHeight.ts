import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../state/useSystemState';

const MIN_REGULAR_HEIGHT = 700;

/** Whether a header must scroll with its content: on a short screen, or with large text. */
export function useIsCompactHeight(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_REGULAR_HEIGHT;
}
