import { setStoryStatus, setUserRating } from '@tuckleaf/core/library';
import { formatCount, formatMinutes, formatPercent, STATUS_LABELS } from '@tuckleaf/domain/format';
import { estimateMinutes } from '@tuckleaf/domain/reading';
import { formatChapterNumber } from '@tuckleaf/state/annotations/annotation-text';
import type { StoryDetails } from '@tuckleaf/state/library/useStoryDetails';
import { ProgressBar, RatingPicker, StatusPicker } from '@tuckleaf/web-ui';
import { clsx } from 'clsx';

import { PersonalTags } from './PersonalTags';
import styles from './Story.module.css';
import { useOptimisticEdit } from './useOptimisticEdit';

function describeProgress({ chapterIndex, overallPercent, words }: StoryDetails): string {
  const remainingMinutes = estimateMinutes(words * (1 - overallPercent / 100));
  return [
    chapterIndex === null
      ? 'Not started'
      : `${formatChapterNumber(chapterIndex)} · ${formatPercent(overallPercent)}`,
    remainingMinutes > 0 && `${formatMinutes(remainingMinutes)} left`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function StoryRecord({ story }: { story: StoryDetails }) {
  const [status, editStatus] = useOptimisticEdit(story.status, (nextStatus) => ({
    message: `Marked as ${STATUS_LABELS[nextStatus]}`,
    write: (core) => setStoryStatus(core, [story.id], nextStatus),
  }));
  const [rating, editRating] = useOptimisticEdit(
    story.userRating,
    (nextRating, previousRating) => ({
      message: nextRating === null ? 'Rating cleared' : `Rated ${formatCount(nextRating, 'star')}`,
      async write(core) {
        await setUserRating(core, story.id, nextRating);
        return () => setUserRating(core, story.id, previousRating);
      },
    }),
  );

  return (
    <>
      <StatusPicker value={status} onChange={editStatus} />
      <div className={clsx('card stack', styles.recordCard)}>
        <div className="cluster">
          <ProgressBar label="Reading progress" percent={story.overallPercent} />
          <p className="text-mono">{describeProgress(story)}</p>
        </div>
        <RatingPicker value={rating} onChange={editRating} />
      </div>
      <PersonalTags story={story} />
    </>
  );
}
