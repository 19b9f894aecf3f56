import {
  getEndPosition,
  getSection,
  measureProgress,
  toChapterPosition,
  type MeasuredPosition,
  type SectionPosition,
} from '@tuckleaf/domain/reading';

import { writeInCurrentVersion, type StoryContent } from '../content';
import type { CoreContext } from '../context';
import { recordEdits } from '../edits';
import { saveDisplayPosition, saveProgress } from '../progress';
import { savePositionOrigin, type PositionOrigin } from '../versions';
import { editStatusAtEnd, type StatusChange } from './reading-status';

export interface PositionUpdate {
  position: SectionPosition;
  /** Stores the end of the last chapter as the progress, and `position` as the page to reopen. */
  isReadToEnd: boolean;
  /** The end was reached just now, so the status may change. */
  isArrivalAtEnd: boolean;
  /** The user chose `position` over the furthest one on any device. */
  isOverride: boolean;
}

/** Only a mapped position has an `origin`, which is `null` unless its text was removed. */
type StoredPosition = MeasuredPosition & { origin?: PositionOrigin | null };

/** Saves a position in `content`, which need not be the current version. */
export function savePosition(
  context: CoreContext,
  content: StoryContent,
  { position, isReadToEnd, isArrivalAtEnd, isOverride }: PositionUpdate,
): Promise<StatusChange | null> {
  const { storyId, versionId, sections } = content;
  const chapterPosition = isReadToEnd
    ? getEndPosition(sections)
    : toChapterPosition(sections, position);
  const needsDisplayPosition =
    isReadToEnd ||
    position.nonTextPoint !== undefined ||
    getSection(sections, position.sectionIndex).kind !== 'chapter';

  return writeInCurrentVersion<StoredPosition, StatusChange | null>(context, content, {
    value: measureProgress(sections, chapterPosition),
    async mapValue(mapper) {
      const mapped = await mapper.mapPosition(chapterPosition);
      const hasNextChapter = mapped.offsetRatio === 1 && mapped.overallPercent < 100;
      return isReadToEnd && hasNextChapter && !mapped.origin
        ? { ...mapped, chapterIndex: mapped.chapterIndex + 1, textOffset: 0, offsetRatio: 0 }
        : mapped;
    },
    async writeValue(transaction, { origin, ...measured }) {
      if (origin !== undefined) await savePositionOrigin(transaction, storyId, origin);
      await saveProgress(transaction, [
        { ...measured, storyId, updatedAt: transaction.startedAt, deviceId: context.deviceId },
      ]);
      if (needsDisplayPosition) {
        await saveDisplayPosition(transaction, storyId, { ...position, versionId });
      }
      await recordEdits(transaction, [
        {
          recordType: 'progress',
          recordId: storyId,
          storyId,
          fields: isOverride ? ['position', 'override'] : ['position'],
        },
      ]);
      // The end of `content` may not be the end of the current version.
      const isStoryEnd = isArrivalAtEnd && !origin && measured.overallPercent === 100;
      return isStoryEnd ? editStatusAtEnd(transaction, storyId) : null;
    },
  });
}
