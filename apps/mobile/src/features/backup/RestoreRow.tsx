import type { RestoreSource } from '@tuckleaf/core/backup';
import { ArchiveRestore, FileUp, FolderOpen } from 'lucide-react-native';
import { useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { ListRow } from '../../components/ListRow';
import { describeRecordsFile } from './task-text';
import { TaskSheet } from './TaskSheet';
import { useRestore } from './useRestore';

export function RestoreRow() {
  const [openMenu, setOpenMenu] = useState<'source' | 'backups' | null>(null);
  const [backups, setBackups] = useState<RestoreSource[]>([]);
  const { task, startRestore, directoryChoice, fileChoice } = useRestore((foundBackups) => {
    setBackups(foundBackups);
    setOpenMenu('backups');
  });

  return (
    <>
      <ListRow
        label="Restore library"
        description={
          directoryChoice.isPending
            ? 'Looking for backups…'
            : 'Adds what is missing and removes nothing'
        }
        icon={ArchiveRestore}
        isDisabled={directoryChoice.isPending}
        onPress={() => setOpenMenu('source')}
      />
      <ActionSheet
        isOpen={openMenu === 'source'}
        title="Restore library"
        onClose={() => setOpenMenu(null)}
        actions={[
          {
            label: 'From a backup folder',
            description: 'Stories with their EPUBs and your records',
            icon: FolderOpen,
            onPress: directoryChoice.mutate,
          },
          {
            label: 'From an export file',
            description: 'Your records, without EPUBs',
            icon: FileUp,
            onPress: fileChoice.mutate,
          },
        ]}
      />
      <ActionSheet
        isOpen={openMenu === 'backups'}
        title="Choose a backup"
        onClose={() => setOpenMenu(null)}
        actions={backups.map((backup) => ({
          ...describeRecordsFile(backup.recordsFile.name),
          onPress: () => startRestore(backup),
        }))}
      />
      <TaskSheet task={task} />
    </>
  );
}
