import Tts, { type TtsError } from '@iternio/react-native-tts';
import type { Voice } from '@tuckleaf/domain/speech';
import { Platform } from 'react-native';

import type {
  SpeechSession,
  SpeechSessionOptions,
  SpeechSynthesizer,
} from '../../platform/speech-synthesizer';
import { acquireAudioOutput } from './audio-output';
import { speakUtterance } from './utterance';

/** Android takes the multiple itself. On iOS, 0.5 is normal and 1 is about four times as fast. */
function toPlatformRate(speed: number): number {
  if (Platform.OS === 'android') return speed;
  return speed <= 1 ? speed / 2 : 0.5 + (speed - 1) / 6;
}

async function listVoices(languageTag: string): Promise<Voice[]> {
  try {
    await Tts.getInitStatus();
  } catch (error) {
    if ((error as TtsError).code === 'no_engine') return [];
    throw error;
  }
  const [voices, defaultVoiceId] = await Promise.all([
    Tts.voices(),
    // It rejects when there is no default voice.
    Tts.getDefaultVoiceIdentifier(languageTag).catch(() => null),
  ]);
  // iOS omits both flags: it lists only installed voices, and all of them run on the device.
  return voices
    .filter((voice) => !voice.networkConnectionRequired && !voice.notInstalled)
    .map(({ id, name, language, quality }) => ({
      id,
      name: name === id ? null : name,
      languageTag: language,
      quality,
      isDefault: id === defaultVoiceId,
    }));
}

function openSession({ voiceId, speed, onInterrupted }: SpeechSessionOptions): SpeechSession {
  const abortController = new AbortController();
  const { signal } = abortController;
  let isConfigured = false;

  function reportInterruption() {
    if (!signal.aborted) onInterrupted();
  }
  const releaseAudioOutput = acquireAudioOutput(reportInterruption);

  return {
    async speak(text, onProgress) {
      if (!isConfigured) {
        // It rejects for a missing voice, so no text reaches a default voice that may be online.
        await Tts.setDefaultVoice(voiceId);
        await Tts.setDefaultRate(toPlatformRate(speed), true);
        isConfigured = true;
      }
      if (signal.aborted) return;
      const outcome = await speakUtterance(text, { signal, onProgress });
      if (outcome === 'stopped') reportInterruption();
    },

    close() {
      abortController.abort();
      void Tts.stop(false);
      releaseAudioOutput();
    },
  };
}

export const speechSynthesizer: SpeechSynthesizer = { listVoices, openSession };
