import { SPACING } from '@tuckleaf/theme';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSystemState } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { useReaderState } from '../state/useReader';
import { Scrubber } from './Scrubber';
import { SelectionToolbar } from './SelectionToolbar';
import { getToolbarEdge } from './toolbar-edge';
import { useControls } from './useControls';

interface PageOverlayProps {
  /** Stacked over the top of the text, where no toast covers them. */
  notices: ReactNode;
  children: ReactNode;
}

/** Positions the overlays above the text in `children`. */
export function PageOverlay({ notices, children }: PageOverlayProps) {
  const { palette } = useTheme();
  const [pageHeight, setPageHeight] = useState(0);
  const { isScrubberVisible } = useControls();
  const isScreenReaderEnabled = useSystemState('isScreenReaderEnabled');
  const selection = useReaderState((state) => state.selection);
  const isLoading = useReaderState((state) => !state.location && !state.loadFailure);
  const isToolbarAtTop =
    selection !== null && getToolbarEdge(selection.bounds, pageHeight) === 'top';

  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
    >
      {children}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={[layout.column, styles.overlay, styles.stack]}>
          {isToolbarAtTop && <SelectionToolbar selection={selection} />}
          {notices}
          <View style={styles.center}>
            {isLoading && (
              <ActivityIndicator aria-label="Opening story" color={palette.textMuted} />
            )}
          </View>
          {selection && !isToolbarAtTop && <SelectionToolbar selection={selection} />}
          {isScrubberVisible && !selection && !isScreenReaderEnabled && <Scrubber />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  stack: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  center: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
});
