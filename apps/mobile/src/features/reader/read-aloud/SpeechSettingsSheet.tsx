import { formatMinutes } from '@tuckleaf/domain/format';
import { formatVoiceLanguage } from '@tuckleaf/domain/speech';
import { Check } from 'lucide-react-native';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { layout } from '../../../theme/layout';
import { useReaderSheet } from '../sheets/useReaderSheet';
import { SLEEP_DURATIONS, type SleepDuration } from './sleep-timer';
import { usePlayerState, useSpeechPlayer } from './useSpeechPlayer';
import { formatSpeed, SPEEDS, useSpeechSettings } from './useSpeechSettings';

function formatSleepDuration(duration: SleepDuration | null): string {
  if (duration === null) return 'Off';
  return duration === 'chapterEnd' ? 'End of chapter' : formatMinutes(duration);
}

export function SpeechSettingsSheet() {
  const player = useSpeechPlayer();
  const { speed, setSpeed, voices, voiceId, setVoiceId } = useSpeechSettings();
  const sleepDuration = usePlayerState((state) => state.sleepTimer?.duration ?? null);

  return (
    <Sheet {...useReaderSheet('speechSettings')} title="Read aloud">
      <ChipGroup
        title="Speed"
        options={SPEEDS}
        value={speed}
        formatOption={formatSpeed}
        onChange={setSpeed}
      />
      <ChipGroup
        title="Sleep timer"
        options={[null, ...SLEEP_DURATIONS]}
        value={sleepDuration}
        formatOption={formatSleepDuration}
        onChange={(duration) => player.setSleepDuration(duration)}
      />
      <Section title="Voice">
        <View role="radiogroup" aria-label="Voice">
          {voices.map(({ id, name, languageTag }, index) => (
            <ListRow
              key={id}
              label={name ?? `Voice ${index + 1}`}
              description={formatVoiceLanguage(languageTag)}
              role="radio"
              aria-checked={id === voiceId}
              accessory={id === voiceId ? <Icon icon={Check} tone="accent" /> : null}
              onPress={() => setVoiceId(id)}
            />
          ))}
        </View>
      </Section>
    </Sheet>
  );
}

interface ChipGroupProps<Option> {
  title: string;
  options: readonly Option[];
  value: Option;
  formatOption: (option: Option) => string;
  onChange: (option: Option) => void;
}

function ChipGroup<Option>({
  title,
  options,
  value,
  formatOption,
  onChange,
}: ChipGroupProps<Option>) {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={formatOption(option)}
            label={formatOption(option)}
            role="radio"
            state={option === value ? 'selected' : 'default'}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Section>
  );
}
