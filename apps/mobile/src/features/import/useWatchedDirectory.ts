import {
  getWatchedDirectory,
  scanWatchedDirectory,
  watchDirectory,
} from '@tuckleaf/core/watched-directory';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

import { usePlatform } from '../../state/usePlatform';

export function useWatchedDirectory() {
  return useLocalQuery({
    queryKey: ['watchedDirectory'],
    topics: ['imports'],
    queryFn: getWatchedDirectory,
  });
}

export function useDirectoryScan() {
  const { directoryScanner } = usePlatform();
  return useLocalMutation((core) => scanWatchedDirectory(core, directoryScanner), {
    meta: { errorMessage: "Couldn't check your watched folder." },
  });
}

/** Opens the system's directory dialog, then watches and scans the chosen directory. */
export function useDirectoryPicker() {
  const { documentPicker, directoryScanner } = usePlatform();
  return useLocalMutation(
    async (core) => {
      const directory = await documentPicker.pickDirectory();
      if (directory === null) return;
      await watchDirectory(core, directory);
      showToast({ message: `Watching “${directory.name}” for new EPUBs` });
      await scanWatchedDirectory(core, directoryScanner);
    },
    { meta: { errorMessage: "Couldn't watch that folder. Try another one." } },
  );
}
