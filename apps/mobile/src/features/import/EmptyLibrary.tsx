import { useNavigation } from '@react-navigation/native';
import { FolderOpen, Leaf } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { ImportFilesButton } from './ImportFilesButton';
import { useDirectoryPicker, useWatchedDirectory } from './useWatchedDirectory';

export function EmptyLibrary() {
  const navigation = useNavigation();
  const { data: directory } = useWatchedDirectory();
  const directoryPicker = useDirectoryPicker();

  return (
    <ScrollContent>
      <EmptyState
        icon={Leaf}
        title="No stories yet"
        message="Download a story as an EPUB, then bring it here. It stays on this phone, and you need no account."
      >
        <ImportFilesButton />
        <Button
          label="Choose folder"
          icon={FolderOpen}
          variant="secondary"
          isBusy={directoryPicker.isPending}
          onPress={directoryPicker.mutate}
        />
        <AppText variant="small" tone="textMuted" style={styles.hint}>
          {`New EPUBs in ${directory?.isAccessLost === false ? `“${directory.name}”` : 'that folder'} are added for you.`}
        </AppText>
        <Button
          label="Restore a backup or sign in"
          variant="plain"
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
