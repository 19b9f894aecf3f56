import type { StoryMetadata } from '@tuckleaf/domain';
import { getCoverColor } from '@tuckleaf/theme';

import styles from './StoryCover.module.css';

interface StoryCoverProps {
  story: Pick<StoryMetadata, 'title' | 'fandoms'>;
  /** In pixels. Without it, the cover fills the width of its parent. */
  width?: number;
  /** By default, the colour of the story's first fandom. */
  backgroundColor?: string;
}

/** A decorative cover. Its title is generated content, so that find-in-page skips it. */
export function StoryCover({
  story: { title, fandoms },
  width,
  backgroundColor = getCoverColor(fandoms[0] ?? title),
}: StoryCoverProps) {
  return (
    <div
      aria-hidden
      data-title={title}
      className={styles.cover}
      style={{ width, backgroundColor }}
    />
  );
}
