import type { StoryMetadata } from '@tuckleaf/domain';
import { isOlderCopy } from '@tuckleaf/domain/changes';

import type { VersionDetails } from './version-repository';

/** A field that the file's format cannot state keeps its value, and so does the identity. */
export function applyFileMetadata(
  record: StoryMetadata,
  stated: Partial<StoryMetadata>,
): StoryMetadata {
  const metadata = {
    ...record,
    ...stated,
    sourceWorkId: stated.sourceWorkId ?? record.sourceWorkId,
  };
  const { title, chaptersTotal, chaptersPublished } = metadata;
  const isKeptTotalOutdated =
    stated.chaptersTotal === undefined &&
    chaptersTotal !== null &&
    chaptersTotal < chaptersPublished;
  return {
    ...metadata,
    title: title === '' ? record.title : title,
    chaptersTotal: isKeptTotalOutdated ? null : chaptersTotal,
  };
}

/** Whether sync or a restored export gave `record` a later state of the work than `version` has. */
export function isRecordNewer(record: StoryMetadata, version: VersionDetails): boolean {
  return isOlderCopy(
    {
      updatedAt: version.sourceUpdatedAt,
      chapterCount: version.metadata.chaptersPublished ?? version.chapterCount,
    },
    { updatedAt: record.updatedAt, chapterCount: record.chaptersPublished },
  );
}
