import { Button, Notice, RatingPicker, StatusPicker } from '@tuckleaf/web-ui';

import { REFUSAL_MESSAGES } from '../messages/refusals';
import type { StoryState, WorkPageDescription, WorkState } from '../messages/replies';
import { ContinueButton } from './ContinueButton';
import { useCommand } from './queries';
import { TrackingActions } from './TrackingActions';

interface TrackedWorkProps {
  page: WorkPageDescription;
  state: WorkState;
  story: StoryState;
  isPaused: boolean;
}

export function TrackedWork({ page, state, story, isPaused }: TrackedWorkProps) {
  const { metadata } = page;
  const workId = metadata.sourceWorkId;
  const command = useCommand();

  const renderTrackButton = (label: string) => (
    <Button
      variant="secondary"
      size="compact"
      onClick={() => command.mutate({ type: 'trackWork', metadata })}
    >
      {label}
    </Button>
  );

  return (
    <>
      {state.stopReason && (
        <Notice title="Tracking stopped" action={renderTrackButton('Track again')}>
          Its place and notes stay in your library.
        </Notice>
      )}
      {!state.stopReason && state.refusalReason && (
        <Notice
          tone="warning"
          title={REFUSAL_MESSAGES[state.refusalReason]}
          action={renderTrackButton('Retry')}
        >
          This one stays in this browser until you take another out of sync.
        </Notice>
      )}
      {story.position && page.position && (
        <ContinueButton storedPosition={story.position} chapterCount={metadata.chaptersPublished} />
      )}
      <StatusPicker
        value={story.status}
        onChange={(status) => command.mutate({ type: 'setStatus', workId, status })}
      />
      <RatingPicker
        value={story.userRating}
        onChange={(userRating) => command.mutate({ type: 'setRating', workId, userRating })}
      />
      {!state.stopReason && (
        <TrackingActions
          workId={workId}
          canMovePosition={!isPaused && page.position !== null && story.position !== null}
        />
      )}
    </>
  );
}
