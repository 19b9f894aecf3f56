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

function getRecordState({ updatedAt, chaptersPublished }: StoryMetadata) {
  return { updatedAt, chapterCount: chaptersPublished };
}

function getVersionState({ sourceUpdatedAt, metadata, chapterCount }: VersionDetails) {
  return { updatedAt: sourceUpdatedAt, chapterCount: metadata.chaptersPublished ?? chapterCount };
}

/** Whether sync or a restored export gave `record` a later state of the work than `version` has. */
export function isRecordNewer(record: StoryMetadata, version: VersionDetails): boolean {
  return isOlderCopy(getVersionState(version), getRecordState(record));
}

export function isRecordOlder(record: StoryMetadata, version: VersionDetails): boolean {
  return isOlderCopy(getRecordState(record), getVersionState(version));
}
