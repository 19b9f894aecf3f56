import { AppState, Linking } from 'react-native';

import type { IncomingFiles } from '../../platform/ports';
import type { ExternalStorage } from './external-storage';

export function createIncomingFiles(storage: ExternalStorage): IncomingFiles {
  // Deliveries run in sequence, so that no two take the same file.
  let lastDelivery = Promise.resolve();

  return {
    subscribe(listener) {
      async function deliverFiles() {
        // After an error, the files wait for the next delivery.
        const files = await storage.takeIncomingFiles().catch(() => []);
        if (files.length > 0) listener(files);
      }

      function scheduleDelivery() {
        lastDelivery = lastDelivery.then(deliverFiles);
      }

      // Android pauses and resumes the activity around each intent. iOS reports each file's URL.
      const subscriptions = [
        AppState.addEventListener('change', (state) => {
          if (state === 'active') scheduleDelivery();
        }),
        Linking.addEventListener('url', scheduleDelivery),
      ];
      scheduleDelivery();
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
