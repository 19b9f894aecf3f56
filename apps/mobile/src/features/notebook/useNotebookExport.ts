import { exportNotebook, MARKDOWN_MIME_TYPE } from '@tuckleaf/core/notebook';
import type { Story } from '@tuckleaf/domain';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

import { usePlatform } from '../../state/usePlatform';

/** Saves one story's highlights and notes as Markdown, or for `null` every story's. */
export function useNotebookExport() {
  const { documentPicker } = usePlatform();
  const saveFile = (sourceUri: string) =>
    documentPicker.saveFile({ sourceUri, mimeType: MARKDOWN_MIME_TYPE });

  return useLocalMutation(
    async (core, story: Story | null) => {
      if (await exportNotebook(core, story, saveFile)) showToast({ message: 'Markdown saved' });
    },
    {
      // Exports share one temporary directory, and a scope runs them in turn.
      scope: { id: 'notebookExport' },
      meta: { errorMessage: "Couldn't save the file. Try again." },
    },
  );
}
