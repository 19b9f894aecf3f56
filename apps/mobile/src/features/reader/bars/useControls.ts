import { useSystemState } from '../../../state/useSystemState';
import type { ControlsVisibility } from '../state/reader-state';
import { useReader, useReaderState } from '../state/useReader';

/** With a screen reader on, no control is ever hidden. */
export function useControls() {
  const { store } = useReader();
  const controls = useReaderState((state) => state.controls);
  const isScreenReaderEnabled = useSystemState('isScreenReaderEnabled');
  return {
    isTopBarVisible: isScreenReaderEnabled || controls !== 'hidden',
    isScrubberVisible: isScreenReaderEnabled || controls === 'all' || controls === 'pinned',
    setControls: (visibility: ControlsVisibility) => store.setState({ controls: visibility }),
  };
}
