import type { SheetName } from '../state/reader-state';
import { useReader, useReaderState } from '../state/useReader';

/** Returns the props of the sheet that `openSheet(name)` opens. Closing it refocuses the text. */
export function useReaderSheet(name: SheetName) {
  const { closeSheet, focusText } = useReader();
  const openSheetName = useReaderState((state) => state.openSheetName);
  return {
    isOpen: openSheetName === name,
    onClose: closeSheet,
    onClosed: openSheetName === null ? focusText : undefined,
  };
}
