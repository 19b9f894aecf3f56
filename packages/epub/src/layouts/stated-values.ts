import type { StoryMetadata } from '@tuckleaf/domain';
import { classifyTags } from '@tuckleaf/domain/archive';

/** Parses a downloader's status value. Returns `null` for an unknown one. */
export function parseCompletion(status: string): { isComplete: boolean } | null {
  if (/^completed?$/i.test(status)) return { isComplete: true };
  const isIncomplete = /^(?:in.progress|ongoing|incomplete|hiatus|abandoned)$/i.test(status);
  return isIncomplete ? { isComplete: false } : null;
}

/** Subjects have no kinds, so they cannot state that a work has no tag of some kind. */
export function readSubjectTags(subjects: readonly string[]): Partial<StoryMetadata> {
  const { rating, warnings, categories, freeformTags } = classifyTags(subjects);
  return {
    ...(rating !== '' && { rating }),
    ...(warnings.length > 0 && { warnings }),
    ...(categories.length > 0 && { categories }),
    ...(freeformTags.length > 0 && { freeformTags }),
  };
}
