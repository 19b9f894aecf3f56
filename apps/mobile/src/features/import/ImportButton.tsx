import { useNavigation } from '@react-navigation/native';
import { FilePlus, FolderOpen, ListChecks, Plus } from 'lucide-react-native';
import { useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useFilePicker } from './useFilePicker';
import { useDirectoryPicker, useWatchedDirectory } from './useWatchedDirectory';

export function ImportButton() {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { data: directory } = useWatchedDirectory();
  const filePicker = useFilePicker();
  const directoryPicker = useDirectoryPicker();

  return (
    <>
      <IconButton
        label="Import"
        icon={Plus}
        variant="primary"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title="Import"
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: 'Import files',
            description: 'Choose one or more EPUBs',
            icon: FilePlus,
            onPress: filePicker.mutate,
          },
          {
            label: 'Watch folder',
            description: directory
              ? `Now watching “${directory.name}”`
              : 'New EPUBs in it are added for you',
            icon: FolderOpen,
            onPress: directoryPicker.mutate,
          },
          {
            label: 'Import Results',
            description: 'What happened to each file',
            icon: ListChecks,
            onPress: () => navigation.navigate('ImportResults'),
          },
        ]}
      />
    </>
  );
}
