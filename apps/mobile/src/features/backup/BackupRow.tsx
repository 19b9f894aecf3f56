import { backUpLibrary, rescueLibrary, UnreadableRecordsError } from '@tuckleaf/core/backup';
import { formatDate } from '@tuckleaf/domain/format';
import { definePreference } from '@tuckleaf/state/preference-store';
import { useCore } from '@tuckleaf/state/useCore';
import { usePreference } from '@tuckleaf/state/usePreference';
import { Archive, FolderCheck, FolderOpen } from 'lucide-react-native';
import { useState } from 'react';
import { z } from 'zod';

import { ActionSheet } from '../../components/ActionSheet';
import { ListRow } from '../../components/ListRow';
import { usePlatform } from '../../state/usePlatform';
import { describeBackup, describeIncompleteBackup } from './task-text';
import { TaskSheet } from './TaskSheet';
import { getBackupTarget, useDirectoryChoice, type PickedDirectory } from './useDirectoryChoice';
import { useTask } from './useTask';

const LAST_BACKUP = definePreference(
  'lastBackup',
  z.object({ uri: z.string(), name: z.string(), finishedAt: z.number() }).nullable(),
  null,
);

export function BackupRow() {
  const core = useCore();
  const platform = usePlatform();
  const [lastBackup, setLastBackup] = usePreference(LAST_BACKUP);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const task = useTask({
    runningTitle: 'Backing up',
    failureTitle: "Couldn't back up",
    intactMessage: 'Your library and earlier backups are unchanged.',
  });
  const directoryChoice = useDirectoryChoice(startBackup);

  function startBackup(directory: PickedDirectory) {
    task.startTask(async (options) => {
      const target = getBackupTarget(platform, directory);
      try {
        const result = await backUpLibrary(core, target, options);
        setLastBackup({ ...directory, finishedAt: core.clock.now() });
        return describeBackup(result, directory.name);
      } catch (error) {
        if (!(error instanceof UnreadableRecordsError)) throw error;
        // A damaged database can still open, so the launch would never offer the rescue.
        return describeIncompleteBackup(await rescueLibrary(core, target, options), directory.name);
      }
    });
  }

  return (
    <>
      <ListRow
        label="Back up library"
        description={
          lastBackup
            ? `Last backup ${formatDate(lastBackup.finishedAt)}, in “${lastBackup.name}”`
            : 'Copy every EPUB and your records to a folder'
        }
        icon={Archive}
        onPress={lastBackup ? () => setIsMenuOpen(true) : directoryChoice.mutate}
      />
      {lastBackup && (
        <ActionSheet
          isOpen={isMenuOpen}
          title="Back up library"
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: `Back up to “${lastBackup.name}”`,
              description: 'Copies only what is new',
              icon: FolderCheck,
              onPress: () => startBackup(lastBackup),
            },
            { label: 'Choose another folder', icon: FolderOpen, onPress: directoryChoice.mutate },
          ]}
        />
      )}
      <TaskSheet task={task} />
    </>
  );
}
