import type { Voice } from '@tuckleaf/domain/speech';

export interface SpeechSessionOptions {
  voiceId: string;
  /** A multiple of the voice's normal speed. */
  speed: number;
  /** A call or another app took the audio, or the headphones were disconnected. */
  onInterrupted: () => void;
}

/** One uninterrupted use of the device's audio, which continues while the screen is locked. */
export interface SpeechSession {
  /**
   * Resolves when `text` has been spoken or the session is closed. `onProgress` receives the offset
   * in `text` of each word, if the voice reports it.
   */
  speak(text: string, onProgress?: (textOffset: number) => void): Promise<void>;
  /** Stops speaking at once. */
  close(): void;
}

export interface SpeechSynthesizer {
  /** Lists the installed voices that need no network. `languageTag` selects the default one. */
  listVoices(languageTag: string): Promise<Voice[]>;
  /** The previous session must have been closed. */
  openSession(options: SpeechSessionOptions): SpeechSession;
}
