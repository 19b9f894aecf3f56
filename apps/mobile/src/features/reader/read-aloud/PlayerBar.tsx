import { formatMinutes } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import {
  Moon,
  Pause,
  Play,
  SkipBack,
  SkipForward,
  SlidersHorizontal,
  X,
} from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { usePlatform } from '../../../state/usePlatform';
import { useIsLargeText } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { useReader } from '../state/useReader';
import { getMinutesLeft } from './sleep-timer';
import { usePlayerState, useSpeechPlayer } from './useSpeechPlayer';
import { formatSpeed, useSpeechSettings } from './useSpeechSettings';

/** Replaces the footer while the story is read aloud, so it covers no text. */
export function PlayerBar() {
  const player = useSpeechPlayer();
  const isPlaying = usePlayerState((state) => state.status === 'playing');
  return (
    <View role="toolbar" aria-label="Read aloud" style={[layout.column, layout.row, styles.bar]}>
      <View style={[layout.row, layout.fill]}>
        <IconButton label="Stop reading aloud" icon={X} tone="textMuted" onPress={player.stop} />
      </View>
      <IconButton
        label="Previous sentence"
        icon={SkipBack}
        onPress={() => player.skipSentence('backward')}
      />
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? Pause : Play}
        variant="primary"
        onPress={isPlaying ? player.pause : player.play}
      />
      <IconButton
        label="Next sentence"
        icon={SkipForward}
        onPress={() => player.skipSentence('forward')}
      />
      <View style={styles.settingsSlot}>
        <SettingsButton />
      </View>
    </View>
  );
}

/** Shows the time left on the sleep timer, or else the speed. */
function SettingsButton() {
  const { openSheet } = useReader();
  const { clock } = usePlatform();
  const { speed } = useSpeechSettings();
  const isLargeText = useIsLargeText();
  const hasSleepTimer = usePlayerState((state) => state.sleepTimer !== null);
  const minutesLeft = usePlayerState(
    ({ sleepTimer }) => sleepTimer && getMinutesLeft(sleepTimer, clock.now()),
  );
  const text = minutesLeft === null ? formatSpeed(speed) : formatMinutes(minutesLeft);

  return (
    <Touchable
      label={`${text}, speed, voice and sleep timer`}
      onPress={() => openSheet('speechSettings')}
      style={[layout.row, styles.settings]}
    >
      {!isLargeText && (
        <AppText variant="mono" tone="textMuted" numberOfLines={1} style={layout.shrink}>
          {text}
        </AppText>
      )}
      <Icon icon={hasSleepTimer ? Moon : SlidersHorizontal} size={20} tone="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  settingsSlot: { flex: 1, minWidth: 88 },
  settings: { justifyContent: 'flex-end', gap: 6, paddingRight: SPACING.md },
});
