import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { usePlatform } from '../../../state/usePlatform';
import { useNameReplacements } from '../names/useNameReplacements';
import { useReader } from '../state/useReader';
import { MissingVoiceSheet } from './MissingVoiceSheet';
import { createReaderSpeech } from './reader-speech';
import { SpeechSettingsSheet } from './SpeechSettingsSheet';
import { SpeechPlayerContext } from './useSpeechPlayer';
import { useSpeechSettings } from './useSpeechSettings';

/** Owns the player of one visit to the Reader, and its sheets. Leaving the Reader stops it. */
export function ReadAloudProvider({ children }: { children: ReactNode }) {
  const reader = useReader();
  const platform = usePlatform();
  const [{ player, connect }] = useState(() => createReaderSpeech(reader, platform));
  const { voiceId, speed } = useSpeechSettings();
  const { data: nameReplacements } = useNameReplacements();

  useFocusEffect(connect);

  useEffect(() => {
    if (voiceId !== undefined) {
      player.setSettings({ voiceId, speed, nameReplacements: nameReplacements ?? [] });
    }
  }, [player, voiceId, speed, nameReplacements]);

  return (
    <SpeechPlayerContext value={player}>
      {children}
      <SpeechSettingsSheet />
      <MissingVoiceSheet />
    </SpeechPlayerContext>
  );
}
