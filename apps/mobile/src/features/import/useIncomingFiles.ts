import { importFiles } from '@tuckleaf/core/imports';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useEffect } from 'react';

import { usePlatform } from '../../state/usePlatform';
import { describeIncomingFiles } from './import-text';

/** Imports the files that another app sends as one pick, and reports them on the current screen. */
export function useIncomingFiles(): void {
  const { incomingFiles } = usePlatform();
  const { mutate: startImport } = useLocalMutation(importFiles, {
    meta: { errorMessage: "Couldn't import that file. Try again." },
    onSuccess: (jobs) => showToast({ message: describeIncomingFiles(jobs) }),
  });

  useEffect(
    () => incomingFiles.subscribe((files) => startImport(files)),
    [incomingFiles, startImport],
  );
}
