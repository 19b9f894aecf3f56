import type { StorySummary } from '@tuckleaf/core/library';
import { describeStoryLength, listBylines, type LibraryView } from '@tuckleaf/domain/filters';
import { formatPercent } from '@tuckleaf/domain/format';
import { ProgressBar, StatusBadge, StoryCover } from '@tuckleaf/web-ui';
import { clsx } from 'clsx';
import { memo } from 'react';
import { generatePath, Link } from 'react-router';

import { PATHS } from '../../../paths';
import styles from './StoryCard.module.css';
import { moveStoryFocus, type useStoryFocus } from './useStoryFocus';

interface StoryCardProps extends ReturnType<typeof useStoryFocus> {
  /** Distinguishes the cards of a story that is in several groups. */
  cardKey: string;
  story: StorySummary;
  layout: LibraryView['layout'];
}

export const StoryCard = memo(function StoryCard({
  cardKey,
  story,
  layout,
  saveOpenedLink,
  restoreFocus,
}: StoryCardProps) {
  const isTile = layout === 'grid';
  return (
    <article className={clsx(styles.story, isTile ? styles.tile : ['card', styles.card])}>
      <StoryCover story={story} width={isTile ? undefined : 72} />
      <div className={styles.body}>
        <div className="text-small text-muted">
          <Link
            ref={(link) => restoreFocus(cardKey, link)}
            to={generatePath(PATHS.story, { storyId: story.id })}
            state="fromLibrary"
            className={styles.title}
            onClick={() => saveOpenedLink(cardKey)}
            onKeyDown={moveStoryFocus}
          >
            {story.title}
          </Link>
          {listBylines(story).map((line, index) => (
            <p key={index}>{line}</p>
          ))}
          {!isTile && <p>{describeStoryLength(story)}</p>}
        </div>
        <div className={styles.status}>
          <StatusBadge status={story.status} />
          {!isTile && <ProgressBar label="Reading progress" percent={story.overallPercent} />}
          <span className="text-mono">{formatPercent(story.overallPercent)}</span>
        </div>
      </div>
    </article>
  );
});
