import type { StoryMetadata } from '@tuckleaf/domain';
import { classifyTags } from '@tuckleaf/domain/archive';

/** Parses a downloader's status value. Returns `null` for an unknown one. */
export function parseCompletion(status: string): { isComplete: boolean } | null {
  if (/^completed?$/i.test(status)) return { isComplete: true };
  const isIncomplete =
    /^(?:in.progress|ongoing|incomplete|hiatus|paused|inactive|abandoned|cancelled|dropped)$/i.test(
      status,
    );
  return isIncomplete ? { isComplete: false } : null;
}

/** Returns the entries of `tags` that are neither `''` nor `[]`. */
export function omitEmptyTags(tags: Partial<StoryMetadata>): Partial<StoryMetadata> {
  return Object.fromEntries(
    Object.entries(tags).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value !== '',
    ),
  );
}

/** Subjects have no kinds, so they cannot state that a work has no tag of some kind. */
export function readSubjectTags(subjects: readonly string[]): Partial<StoryMetadata> {
  return omitEmptyTags(classifyTags(subjects));
}
