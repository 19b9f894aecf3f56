import { useStoryDetails } from '@tuckleaf/state/library/useStoryDetails';
import { useState } from 'react';
import { useParams } from 'react-router';

import { ErrorState } from '../components/ErrorState';
import { Skeleton } from '../components/Skeleton';
import { useSyncState } from '../features/account/useAccount';
import { AnnotationList } from '../features/annotations/AnnotationList';
import { OrphanedDrafts } from '../features/annotations/OrphanedDrafts';
import { StoryActions } from '../features/story/StoryActions';
import { StoryHeader } from '../features/story/StoryHeader';
import { StoryOverview } from '../features/story/StoryOverview';
import { StoryRecord } from '../features/story/StoryRecord';
import { SyncStoppedNotice } from '../features/story/SyncStoppedNotice';
import { NotFoundPage } from './NotFoundPage';
import styles from './StoryPage.module.css';

/** Waits for the sync that may bring the story. Later syncs do not bring the skeleton back. */
function MissingStory({ isLoading }: { isLoading: boolean }) {
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!isLoading && !hasLoaded) setHasLoaded(true);
  if (!hasLoaded) return <Skeleton label="Loading the story" />;
  return (
    <NotFoundPage
      title="Story not found"
      message="It isn't in your synced library. It may have been deleted, or left out of sync on your phone."
    />
  );
}

export function StoryPage() {
  const { storyId = '' } = useParams();
  const { syncStatus } = useSyncState();
  const { data: story, isPending, isError, refetch } = useStoryDetails(storyId);

  if (isError) return <ErrorState isPage title="Couldn't load this story" onRetry={refetch} />;
  if (!story) {
    return (
      <>
        <MissingStory key={storyId} isLoading={isPending || syncStatus === 'syncing'} />
        <OrphanedDrafts storyId={storyId} />
      </>
    );
  }

  return (
    <div key={story.id} className={styles.page}>
      <StoryActions story={story} />
      <StoryHeader story={story} />
      <div className={styles.columns}>
        <section className={styles.column}>
          <h2 className="text-heading">Story</h2>
          <StoryOverview story={story} />
        </section>
        <section className={styles.column}>
          <h2 className="text-heading">Your record</h2>
          {!story.syncEnabled && <SyncStoppedNotice storyId={story.id} />}
          {/* An edit to a story outside sync would never leave this browser. */}
          <fieldset
            aria-label="Your record"
            disabled={!story.syncEnabled}
            className={styles.column}
          >
            <StoryRecord story={story} />
            <AnnotationList story={story} />
          </fieldset>
        </section>
      </div>
    </div>
  );
}
