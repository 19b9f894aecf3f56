import { useState } from 'react';

import { Reader } from '../features/reader/Reader';
import { ReaderFallback } from '../features/reader/ReaderFallback';
import { ReaderFrame } from '../features/reader/ReaderFrame';
import { useOpenedStory } from '../features/reader/useOpenedStory';
import { useIndexingPause } from '../features/search/useTextIndexer';
import type { ScreenProps } from '../navigation/types';

export function ReaderScreen(props: ScreenProps<'Reader'>) {
  const [reopenCount, setReopenCount] = useState(0);
  useIndexingPause();
  return (
    <ReaderFrame>
      <StoryLoader
        {...props}
        key={JSON.stringify([props.route.params, reopenCount])}
        onReopen={() => setReopenCount(reopenCount + 1)}
      />
    </ReaderFrame>
  );
}

function StoryLoader({
  route,
  navigation,
  onReopen,
}: ScreenProps<'Reader'> & { onReopen: () => void }) {
  const { storyId, versionId, target } = route.params;
  const { data: opened, error } = useOpenedStory(storyId, versionId);

  function openCurrentVersion() {
    navigation.replaceParams({ storyId });
    onReopen();
  }

  if (!opened) return <ReaderFallback error={error} onRetry={onReopen} />;
  return (
    <Reader
      opened={opened}
      target={target}
      onRetry={onReopen}
      onOpenCurrentVersion={openCurrentVersion}
    />
  );
}
