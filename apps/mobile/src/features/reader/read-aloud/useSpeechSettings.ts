import { useQuery } from '@tanstack/react-query';
import { getPrimaryLanguage, rankVoices } from '@tuckleaf/domain/speech';
import { definePreference } from '@tuckleaf/state/preference-store';
import { usePreference } from '@tuckleaf/state/usePreference';
import { z } from 'zod';

import { usePlatform } from '../../../state/usePlatform';
import { useReader } from '../state/useReader';

export const SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2, 2.5, 3];

const SPEED_PREFERENCE = definePreference('speechSpeed', z.literal(SPEEDS), 1);
/** The chosen voice's id for each primary language. */
const VOICES_PREFERENCE = definePreference('speechVoices', z.record(z.string(), z.string()), {});

export function formatSpeed(speed: number): string {
  return `${speed}×`;
}

/** The speed, and the voices for the story's language, which are empty until `loadVoices`. */
export function useSpeechSettings() {
  const { speechSynthesizer } = usePlatform();
  const { languageTag } = useReader().content.outline;
  const language = getPrimaryLanguage(languageTag);
  const [speed, setSpeed] = usePreference(SPEED_PREFERENCE);
  const [voiceIds, setVoiceIds] = usePreference(VOICES_PREFERENCE);
  const { data: voices = [], refetch: loadVoices } = useQuery({
    queryKey: ['voices', languageTag],
    queryFn: async () => rankVoices(await speechSynthesizer.listVoices(languageTag), languageTag),
    enabled: false,
    gcTime: 0,
  });

  return {
    speed,
    setSpeed,
    voices,
    loadVoices,
    voiceId: (voices.find(({ id }) => id === voiceIds[language]) ?? voices[0])?.id,
    setVoiceId: (voiceId: string) => setVoiceIds({ ...voiceIds, [language]: voiceId }),
  };
}
