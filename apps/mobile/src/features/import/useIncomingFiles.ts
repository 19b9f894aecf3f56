import type { ExternalFile } from '@tuckleaf/core';
import { importFiles } from '@tuckleaf/core/imports';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useEffect } from 'react';

import { usePlatform } from '../../state/usePlatform';
import { describeIncomingFile } from './import-text';

/** Imports each file that another app opens with Tuckleaf, and reports it on the current screen. */
export function useIncomingFiles(): void {
  const { incomingFiles } = usePlatform();
  const { mutate: importFile } = useLocalMutation(
    (core, file: ExternalFile) => importFiles(core, [file]),
    {
      meta: { errorMessage: "Couldn't import that file. Try again." },
      onSuccess([job]) {
        if (job) showToast({ message: describeIncomingFile(job) });
      },
    },
  );

  useEffect(() => incomingFiles.subscribe((file) => importFile(file)), [incomingFiles, importFile]);
}
