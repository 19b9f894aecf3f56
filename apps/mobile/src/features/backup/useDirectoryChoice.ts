import { useMutation } from '@tanstack/react-query';
import type { BackupTarget } from '@tuckleaf/core/backup';

import type { AppPlatform } from '../../platform/app-platform';
import { usePlatform } from '../../state/usePlatform';

export interface PickedDirectory {
  uri: string;
  name: string;
}

export function getBackupTarget(platform: AppPlatform, directory: PickedDirectory): BackupTarget {
  const { directoryScanner, directoryWriter } = platform;
  return { directoryUri: directory.uri, directoryScanner, directoryWriter };
}

/** Opens the system's directory dialog, and calls `onPicked` unless the user cancels it. */
export function useDirectoryChoice(onPicked: (directory: PickedDirectory) => void | Promise<void>) {
  const { documentPicker } = usePlatform();
  return useMutation({
    async mutationFn() {
      const directory = await documentPicker.pickDirectory();
      if (directory) await onPicked(directory);
    },
    meta: { errorMessage: "Couldn't open that folder. Try another one." },
  });
}
