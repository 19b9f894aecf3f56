import { BookX } from 'lucide-react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { QueryFallback } from '../components/QueryFallback';
import { Screen, ScrollContent } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { StoryMenu } from '../features/story/StoryMenu';
import { StoryTabs } from '../features/story/StoryTabs';
import { useStoryDetails } from '../features/story/useStoryDetails';
import type { ScreenProps } from '../navigation/types';

export function StoryDetailsScreen({ route, navigation }: ScreenProps<'StoryDetails'>) {
  const { storyId } = route.params;
  const query = useStoryDetails(storyId);
  const story = query.data;

  return (
    <Screen>
      <ScreenHeader>
        <StoryMenu storyId={storyId} story={story} />
      </ScreenHeader>
      {story === undefined && <QueryFallback query={query} errorTitle="Couldn't load this story" />}
      {story === null && (
        <ScrollContent>
          <EmptyState icon={BookX} title="Story deleted" message="It's no longer in your library.">
            <Button label="Go back" onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      )}
      {story && <StoryTabs story={story} />}
    </Screen>
  );
}
