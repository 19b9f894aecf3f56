import { listAnnotationsInVersion } from '@tuckleaf/core/annotations';
import type { VersionReference } from '@tuckleaf/core/content';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

/** Returns a story's highlights and notes, located in `version`. */
export function useAnnotations(version: VersionReference) {
  return useLocalQuery({
    queryKey: ['annotations', version.storyId, version.versionId],
    topics: ['annotations'],
    // Stale offsets must never be painted, and a large result should not outlive its screen.
    gcTime: 0,
    queryFn: (core) => listAnnotationsInVersion(core, version),
  });
}
