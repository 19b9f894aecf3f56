import { rescueLibrary } from '@tuckleaf/core/backup';
import { FolderDown } from 'lucide-react-native';

import { Button } from '../../components/Button';
import { usePlatform } from '../../state/usePlatform';
import { describeRescue } from './task-text';
import { TaskSheet } from './TaskSheet';
import { getBackupTarget, useDirectoryChoice } from './useDirectoryChoice';
import { useTask } from './useTask';

/** Saves the library's files while its database cannot be opened. */
export function RescueButton() {
  const platform = usePlatform();
  const task = useTask({
    runningTitle: 'Saving your data',
    failureTitle: "Couldn't save your data",
    intactMessage: 'Everything is still on this phone.',
  });
  const directoryChoice = useDirectoryChoice((directory) =>
    task.startTask(async (options) => {
      const result = await rescueLibrary(platform, getBackupTarget(platform, directory), options);
      return describeRescue(result, directory.name);
    }),
  );

  return (
    <>
      <Button
        label="Save my data to a folder"
        variant="secondary"
        icon={FolderDown}
        onPress={directoryChoice.mutate}
      />
      <TaskSheet task={task} />
    </>
  );
}
