import { SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { useSystemState } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { PlayerBar } from '../read-aloud/PlayerBar';
import { usePlayerState } from '../read-aloud/useSpeechPlayer';
import { useReaderState } from '../state/useReader';
import { Footer } from './Footer';
import { Scrubber } from './Scrubber';
import { useBarHeights } from './useBarHeights';

/**
 * The footer or the player. With a screen reader the scrubber is always visible, so it is here too,
 * where it covers no text.
 */
export function BottomBar() {
  const { footerHeight, isSingleLine } = useBarHeights();
  const hasScrubber = useSystemState('isScreenReaderEnabled');
  const isPreviewing = useReaderState((state) => state.isPreviewing);
  const isReadingAloud = usePlayerState((state) => state.status !== 'stopped');

  return (
    <>
      {hasScrubber && !isSingleLine && (
        <View style={[layout.column, styles.dock]}>
          <Scrubber />
        </View>
      )}
      <View style={[styles.bar, { height: footerHeight }]}>
        {hasScrubber && isSingleLine && <Scrubber isCompact />}
        <View style={layout.fill}>
          {isReadingAloud && !isPreviewing ? <PlayerBar /> : <Footer />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: SPACING.md },
  bar: { flexDirection: 'row' },
});
