import { createImportRunner, type ImportErrorCode } from '@tuckleaf/core/imports';
import { useCore } from '@tuckleaf/state/useCore';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { usePlatform } from '../../state/usePlatform';
import { ImportQueueContext } from './useImportQueue';
import { useIncomingFiles } from './useIncomingFiles';
import { useDirectoryScan } from './useWatchedDirectory';

/** Runs the import queue, the directory scans and "Open with" for as long as the app is mounted. */
export function ImportProvider({ children }: { children: ReactNode }) {
  const core = useCore();
  const { isForeground } = usePlatform().systemState;
  const { mutate: scanDirectory } = useDirectoryScan();
  const [pauseError, setPauseError] = useState<ImportErrorCode | null>(null);
  const runner = useMemo(() => createImportRunner(core, setPauseError), [core]);
  const queue = useMemo(() => ({ pauseError, resume: runner.resume }), [pauseError, runner]);

  useEffect(() => {
    runner.start();
    return runner.stop;
  }, [runner]);

  // A subscription, because React can batch leaving and returning into a render with no change.
  useEffect(() => {
    function handleForegroundChange() {
      if (!isForeground.getValue()) return;
      runner.resume();
      scanDirectory();
    }
    handleForegroundChange();
    return isForeground.subscribe(handleForegroundChange);
  }, [isForeground, runner, scanDirectory]);

  useIncomingFiles();

  return <ImportQueueContext value={queue}>{children}</ImportQueueContext>;
}
