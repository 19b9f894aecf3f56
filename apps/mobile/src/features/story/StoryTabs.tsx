import { useState } from 'react';
import { TabView } from 'react-native-tab-view';

import { useIsCompactHeight } from '../../theme/useIsCompactHeight';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { RecordTab } from './RecordTab';
import { StoryHeader } from './StoryHeader';
import { StoryTab } from './StoryTab';
import { StoryTabBar } from './StoryTabBar';
import type { StoryDetails } from './useStoryDetails';

const ROUTES = [
  { key: 'story', title: 'Story' },
  { key: 'record', title: 'Your record' },
];

/** A title and authors longer than this would leave a pinned header too little space under it. */
const MAX_PINNED_TEXT_LENGTH = 90;

/** The header is pinned above the tabs where it fits, and otherwise scrolls inside the Story tab. */
export function StoryTabs({ story }: { story: StoryDetails }) {
  const [index, setIndex] = useState(0);
  const isMotionReduced = useReducedMotion();
  const headerTextLength = story.title.length + story.authors.join().length;
  const isPinned = !useIsCompactHeight() && headerTextLength <= MAX_PINNED_TEXT_LENGTH;

  return (
    <>
      {isPinned && <StoryHeader story={story} />}
      <TabView
        lazy
        navigationState={{ index, routes: ROUTES }}
        onIndexChange={setIndex}
        animationEnabled={!isMotionReduced}
        renderTabBar={(props) => <StoryTabBar {...props} />}
        renderScene={({ route }) =>
          route.key === 'story' ? (
            <StoryTab story={story} hasHeader={!isPinned} />
          ) : (
            <RecordTab story={story} hasTitle={!isPinned} />
          )
        }
      />
    </>
  );
}
