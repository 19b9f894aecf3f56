import { useMutation } from '@tanstack/react-query';
import { listBackups, restoreLibrary, type RestoreSource } from '@tuckleaf/core/backup';
import { useCore } from '@tuckleaf/state/useCore';

import { usePlatform } from '../../state/usePlatform';
import { describeRestore } from './task-text';
import { useDirectoryChoice } from './useDirectoryChoice';
import { useTask } from './useTask';

/** `onSeveralBackups` lets the user choose, because the latest backup can be the emptier one. */
export function useRestore(onSeveralBackups: (backups: RestoreSource[]) => void) {
  const core = useCore();
  const { documentPicker, directoryScanner } = usePlatform();
  const task = useTask({
    runningTitle: 'Restoring',
    failureTitle: "Couldn't restore",
    intactMessage: 'Nothing in your library has changed.',
  });

  function startRestore(source: RestoreSource) {
    task.startTask(async (options) =>
      describeRestore(await restoreLibrary(core, source, options), source.files.length > 0),
    );
  }

  const directoryChoice = useDirectoryChoice(async ({ uri, name }) => {
    const backups = await listBackups(directoryScanner, uri);
    if (backups.length > 1) return onSeveralBackups(backups);
    if (backups[0]) return startRestore(backups[0]);
    task.showOutcome({
      title: 'No backup here',
      message: `“${name}” has no Tuckleaf backup. To add EPUBs on their own, use Import in the Library.`,
    });
  });

  const fileChoice = useMutation({
    async mutationFn() {
      const recordsFile = await documentPicker.pickJsonFile();
      if (recordsFile) startRestore({ recordsFile, files: [] });
    },
    meta: { errorMessage: "Couldn't open that file." },
  });

  return { task, startRestore, directoryChoice, fileChoice };
}
