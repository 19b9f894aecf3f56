import { useNavigation } from '@react-navigation/native';
import { unwatchDirectory } from '@tuckleaf/core/watched-directory';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { FolderMinus, FolderOpen, FolderX, ListChecks } from 'lucide-react-native';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useDirectoryPicker, useWatchedDirectory } from './useWatchedDirectory';

export function WatchedDirectorySection() {
  const navigation = useNavigation();
  const { data: directory } = useWatchedDirectory();
  const directoryPicker = useDirectoryPicker();
  const removal = useLocalMutation(unwatchDirectory, {
    onSuccess: () => showToast({ message: 'No longer watching that folder' }),
  });

  return (
    <Section title="Watched folder">
      <RowCard>
        {directory ? (
          <>
            <ListRow
              label="Change folder"
              description={`${directory.isAccessLost ? 'Access lost to' : 'Watching'} “${directory.name}”`}
              icon={directory.isAccessLost ? FolderX : FolderOpen}
              onPress={directoryPicker.mutate}
            />
            <ListRow
              label="Stop watching"
              description="Your stories and the folder's files stay"
              icon={FolderMinus}
              accessory={null}
              onPress={removal.mutate}
            />
          </>
        ) : (
          <ListRow
            label="Choose folder"
            description="New EPUBs in it are added for you"
            icon={FolderOpen}
            onPress={directoryPicker.mutate}
          />
        )}
        <ListRow
          label="Import Results"
          icon={ListChecks}
          onPress={() => navigation.navigate('ImportResults')}
        />
      </RowCard>
    </Section>
  );
}
