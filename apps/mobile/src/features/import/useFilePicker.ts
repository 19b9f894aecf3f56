import { enqueueImports } from '@tuckleaf/core/imports';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

import { usePlatform } from '../../state/usePlatform';

/** Opens the system's file dialog, and queues the chosen files. */
export function useFilePicker() {
  const { documentPicker } = usePlatform();
  return useLocalMutation(
    async (core) => {
      const files = await documentPicker.pickEpubFiles();
      if (files.length > 0) await enqueueImports(core, files);
    },
    { meta: { errorMessage: "Couldn't open those files. Try again." } },
  );
}
