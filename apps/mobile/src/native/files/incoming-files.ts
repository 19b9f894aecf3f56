import { Linking } from 'react-native';

import type { IncomingFiles } from '../../platform/ports';
import type { ExternalStorage } from './external-storage';

export function createIncomingFiles(storage: ExternalStorage): IncomingFiles {
  return {
    subscribe(listener) {
      async function handleUrl(url: string | null | undefined) {
        const file = url ? await storage.receiveFile(url) : null;
        if (file) listener(file);
      }

      // Read on each subscription: Android can start a new activity in a process that is running.
      void Linking.getInitialURL().then(handleUrl);
      const subscription = Linking.addEventListener('url', ({ url }) => void handleUrl(url));
      return () => subscription.remove();
    },
  };
}
