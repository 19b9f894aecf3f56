import type { Clock } from '@tuckleaf/core';
import type { Sentence, StorySentences } from '@tuckleaf/core/reading';
import type { NameReplacement } from '@tuckleaf/domain/name-replacement';
import type { ChapterPosition } from '@tuckleaf/domain/reading';
import { toSpokenText } from '@tuckleaf/domain/speech';
import { createStore } from 'zustand';

import type { SpeechSession, SpeechSynthesizer } from '../../../platform/speech-synthesizer';
import { isSleepTimerExpired, type SleepDuration, type SleepTimer } from './sleep-timer';

interface SpeechSettings {
  voiceId: string;
  speed: number;
  nameReplacements: readonly NameReplacement[];
}

export interface PlayerState {
  status: 'stopped' | 'playing' | 'paused';
  /** `null` when playing would start from the displayed position. */
  sentence: Sentence | null;
  sleepTimer: SleepTimer | null;
}

interface SpeechPlayerOptions {
  synthesizer: SpeechSynthesizer;
  sentences: StorySentences;
  clock: Clock;
  getChapterTitle: (chapterIndex: number) => string;
  getDisplayedPosition: () => ChapterPosition;
  /** Reports the approximate position of the word being spoken. */
  onWordStart: (position: ChapterPosition) => void;
  /** `hasSpoken` is `false` if playing started after the last sentence. */
  onStoryEnd: (hasSpoken: boolean) => void;
  onError: (error: unknown) => void;
}

export type SpeechPlayer = ReturnType<typeof createSpeechPlayer>;

/** Speaks a story sentence by sentence. Pausing stops the voice, and resuming repeats the sentence. */
export function createSpeechPlayer(options: SpeechPlayerOptions) {
  const { synthesizer, sentences, clock } = options;
  const store = createStore<PlayerState>(() => ({
    status: 'stopped',
    sentence: null,
    sleepTimer: null,
  }));
  const { getState, setState } = store;
  let settings: SpeechSettings | null = null;
  let currentTask = new AbortController();

  function getSentenceEdge(edge: 'startOffset' | 'endOffset'): ChapterPosition {
    const { sentence } = getState();
    if (!sentence) return options.getDisplayedPosition();
    return { chapterIndex: sentence.chapterIndex, textOffset: sentence[edge] };
  }
  const findCurrentSentence = () => sentences.findFrom(getSentenceEdge('startOffset'));
  const findNextSentence = () => sentences.findFrom(getSentenceEdge('endOffset'));
  const findPreviousSentence = () => sentences.findBefore(getSentenceEdge('startOffset'));

  function pause() {
    currentTask.abort();
    if (getState().status === 'playing') setState({ status: 'paused' });
  }

  function stop() {
    currentTask.abort();
    setState(store.getInitialState());
  }

  /** Cancels the task in progress, and runs `task`. A failure pauses the player. */
  function replaceTask(task: (signal: AbortSignal) => Promise<void>) {
    currentTask.abort();
    currentTask = new AbortController();
    const { signal } = currentTask;
    task(signal).catch((error: unknown) => {
      if (signal.aborted) return;
      pause();
      options.onError(error);
    });
  }

  /** Returns whether the sleep timer had expired. */
  function clearExpiredSleepTimer(isAtChapterEnd: boolean): boolean {
    const { sleepTimer } = getState();
    if (!sleepTimer || !isSleepTimerExpired(sleepTimer, clock.now(), isAtChapterEnd)) return false;
    setState({ sleepTimer: null });
    return true;
  }

  async function speakSentence(session: SpeechSession, sentence: Sentence, signal: AbortSignal) {
    const { chapterIndex, startOffset, text } = sentence;
    const replacements = settings?.nameReplacements ?? [];
    if (sentence.isFirstInChapter) {
      const title = toSpokenText(options.getChapterTitle(chapterIndex), replacements);
      if (title !== '') await session.speak(title);
      if (signal.aborted) return;
    }
    const spokenText = toSpokenText(text, replacements);
    await session.speak(spokenText, (spokenOffset) => {
      const textOffset = startOffset + Math.floor((spokenOffset * text.length) / spokenText.length);
      options.onWordStart({ chapterIndex, textOffset });
    });
  }

  async function speakToStoryEnd(signal: AbortSignal) {
    if (!settings) return;
    const { voiceId, speed } = settings;
    const session = synthesizer.openSession({ voiceId, speed, onInterrupted: pause });
    signal.addEventListener('abort', () => session.close());
    const isAborted = () => signal.aborted;

    let previous: Sentence | null = null;
    while (!isAborted()) {
      const sentence: Sentence | null = await (previous ? findNextSentence : findCurrentSentence)();
      if (isAborted()) return;
      if (!sentence) {
        stop();
        return options.onStoryEnd(previous !== null);
      }
      setState({ sentence });
      if (previous && clearExpiredSleepTimer(sentence.chapterIndex !== previous.chapterIndex)) {
        return pause();
      }
      await speakSentence(session, sentence, signal);
      previous = sentence;
    }
  }

  /** The voice starts once `setSettings` has been called too. */
  function play() {
    clearExpiredSleepTimer(false);
    setState({ status: 'playing' });
    replaceTask(speakToStoryEnd);
  }

  function restartIfPlaying() {
    if (getState().status === 'playing') play();
  }

  return {
    store,
    play,
    pause,
    stop,

    /** At either end of the story, the current sentence stays current. */
    skipSentence(direction: 'backward' | 'forward') {
      replaceTask(async (signal) => {
        const sentence = await (
          direction === 'forward' ? findNextSentence : findPreviousSentence
        )();
        if (signal.aborted) return;
        if (sentence) setState({ sentence });
        restartIfPlaying();
      });
    },

    /** Continues from the displayed position, at once or after the sentence being spoken. */
    moveToDisplayedPosition({ isImmediate }: { isImmediate: boolean }) {
      setState({ sentence: null });
      if (isImmediate) restartIfPlaying();
    },

    setSettings(newSettings: SpeechSettings) {
      settings = newSettings;
      restartIfPlaying();
    },

    setSleepDuration(duration: SleepDuration | null) {
      setState({ sleepTimer: duration && { duration, startedAt: clock.now() } });
    },
  };
}
