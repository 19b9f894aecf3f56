import { Platform } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/Sheet';
import { useReaderSheet } from '../sheets/useReaderSheet';
import { useReader } from '../state/useReader';

const SETTINGS_SEARCH_TERM = Platform.OS === 'ios' ? 'Voices' : 'Text-to-speech';

export function MissingVoiceSheet() {
  const language = useReader().story.language || "this story's language";
  return (
    <Sheet {...useReaderSheet('missingVoice')} title="No voice for this story">
      <AppText>
        {`This phone has no offline voice for ${language}. Tuckleaf uses no online voice, so that your stories stay on the phone.`}
      </AppText>
      <AppText tone="textMuted">
        {`To download one, open the phone's Settings and search for "${SETTINGS_SEARCH_TERM}". Then choose Read aloud again.`}
      </AppText>
    </Sheet>
  );
}
