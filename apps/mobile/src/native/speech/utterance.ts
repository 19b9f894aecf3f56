import Tts from '@iternio/react-native-tts';
import { Platform, type EmitterSubscription } from 'react-native';

interface UtteranceEvent {
  utteranceId: string | number;
  /** The offset of the word in a progress event: `start` on Android, `location` on iOS. */
  start?: number;
  location?: number;
}

interface UtteranceOptions {
  signal: AbortSignal;
  onProgress: ((textOffset: number) => void) | undefined;
}

/** Resolves to `stopped` if `signal` aborts, or if the system or another app cancels the speech. */
export async function speakUtterance(
  text: string,
  { signal, onProgress }: UtteranceOptions,
): Promise<'finished' | 'stopped'> {
  const subscriptions: Pick<EmitterSubscription, 'remove'>[] = [];
  try {
    return await new Promise((resolve, reject) => {
      const pendingId = Tts.speak(text, {}).catch(reject);
      const handleStop = () => resolve('stopped');
      let hasStarted = false;

      // An event can arrive before `speak` has replied with the id.
      function addUtteranceListener(eventName: string, listener: (event: UtteranceEvent) => void) {
        const subscription = Tts.addListener(eventName, (event: UtteranceEvent) => {
          void pendingId.then((id) => {
            if (id === event.utteranceId) listener(event);
          });
        });
        subscriptions.push(subscription);
      }

      addUtteranceListener('tts-start', () => (hasStarted = true));
      addUtteranceListener('tts-progress', ({ start, location }) =>
        onProgress?.(start ?? location ?? 0),
      );
      addUtteranceListener('tts-finish', () => resolve('finished'));
      // Android's id is a hash of the text, so it also matches an earlier, stopped utterance.
      addUtteranceListener('tts-cancel', () => {
        if (hasStarted) handleStop();
      });
      // The iOS module reports an error for an event that it does not declare.
      if (Platform.OS === 'android') {
        addUtteranceListener('tts-error', () =>
          reject(new Error('The speech engine failed an utterance.')),
        );
      }

      signal.addEventListener('abort', handleStop);
      subscriptions.push({ remove: () => signal.removeEventListener('abort', handleStop) });
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}
