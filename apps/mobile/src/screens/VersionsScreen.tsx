import { History } from 'lucide-react-native';

import { EmptyState } from '../components/EmptyState';
import { QueryFallback } from '../components/QueryFallback';
import { Screen, ScrollContent } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ImportFilesButton } from '../features/import/ImportFilesButton';
import { useVersions } from '../features/versions/useVersions';
import { VersionList } from '../features/versions/VersionList';
import type { ScreenProps } from '../navigation/types';

export function VersionsScreen({ route }: ScreenProps<'Versions'>) {
  return (
    <Screen>
      <ScreenHeader title="Versions" />
      <StoryVersions storyId={route.params.storyId} />
    </Screen>
  );
}

function StoryVersions({ storyId }: { storyId: string }) {
  const query = useVersions(storyId);
  if (!query.data) return <QueryFallback query={query} errorTitle="Couldn't load the versions" />;
  if (query.data.length > 0) return <VersionList versions={query.data} />;

  return (
    <ScrollContent>
      <EmptyState
        icon={History}
        title="No versions on this device"
        message="Import this story's EPUB. Each download that you import is kept here."
      >
        <ImportFilesButton />
      </EmptyState>
    </ScrollContent>
  );
}
