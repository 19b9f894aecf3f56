import { listVersions } from '@tuckleaf/core/versions';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

/** The versions of a story, the latest import first. */
export function useVersions(storyId: string) {
  return useLocalQuery({
    queryKey: ['versions', storyId],
    topics: ['versions'],
    queryFn: (core) => listVersions(core.database, [storyId]),
  });
}
