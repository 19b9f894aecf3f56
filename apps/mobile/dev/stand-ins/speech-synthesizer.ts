import type { Voice } from '@tuckleaf/domain/speech';

import type { SpeechSynthesizer } from '../../src/platform/speech-synthesizer';

const WORD_DURATION_MS = 330;

const VOICES: Voice[] = [
  { id: 'ada', name: 'Ada', languageTag: 'en-GB', quality: 300, isDefault: true },
  { id: 'miles', name: 'Miles', languageTag: 'en-US', quality: 300, isDefault: false },
  { id: 'lucia', name: 'Lucía', languageTag: 'es-ES', quality: 300, isDefault: false },
  { id: 'mei', name: 'Mei', languageTag: 'zh-CN', quality: 300, isDefault: false },
];

export interface SpeechControls {
  /** Everything that the app has asked to be spoken, oldest first. */
  utterances: { text: string; voiceId: string; speed: number }[];
  /** When `false`, an utterance lasts until `finishUtterance` or `failUtterance`. */
  isTimed: boolean;
  /** `null` while nothing is being spoken. */
  getCurrentText(): string | null;
  reportProgress(textOffset: number): void;
  finishUtterance(): void;
  failUtterance(): void;
  /** Acts as a call or disconnected headphones would. */
  interruptSession(): void;
}

interface ActiveUtterance {
  text: string;
  onProgress: ((textOffset: number) => void) | undefined;
  onInterrupted: () => void;
  settle: (error?: Error) => void;
}

/** A silent synthesizer that takes as long over each word as a voice does. */
export function createFakeSpeechSynthesizer({ isTimed }: Pick<SpeechControls, 'isTimed'>) {
  let active: ActiveUtterance | null = null;

  function endUtterance(error?: Error) {
    active?.settle(error);
    active = null;
  }

  async function timeUtterance(utterance: ActiveUtterance, speed: number) {
    for (const word of utterance.text.matchAll(/\S{1,8}/g)) {
      utterance.onProgress?.(word.index);
      await new Promise<void>((resolve) => setTimeout(resolve, WORD_DURATION_MS / speed));
      if (active !== utterance) return;
    }
    endUtterance();
  }

  const speech: SpeechControls = {
    utterances: [],
    isTimed,
    getCurrentText: () => active?.text ?? null,
    reportProgress: (textOffset) => active?.onProgress?.(textOffset),
    finishUtterance: () => endUtterance(),
    failUtterance: () => endUtterance(new Error('The speech engine failed.')),
    interruptSession: () => active?.onInterrupted(),
  };

  const speechSynthesizer: SpeechSynthesizer = {
    listVoices: async () => VOICES,
    openSession: ({ voiceId, speed, onInterrupted }) => ({
      speak: (text, onProgress) =>
        new Promise((resolve, reject) => {
          const settle = (error?: Error) => (error ? reject(error) : resolve());
          speech.utterances.push({ text, voiceId, speed });
          active = { text, onProgress, onInterrupted, settle };
          if (speech.isTimed) void timeUtterance(active, speed);
        }),
      close: () => endUtterance(),
    }),
  };

  return { speechSynthesizer, speech };
}
