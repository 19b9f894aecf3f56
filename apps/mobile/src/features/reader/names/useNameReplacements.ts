import { getNameReplacements } from '@tuckleaf/core/name-replacements';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

import { useReader } from '../state/useReader';

export function useNameReplacements() {
  const { storyId } = useReader().content;
  return useLocalQuery({
    queryKey: ['nameReplacements', storyId],
    topics: ['nameReplacements'],
    gcTime: 0,
    queryFn: (core) => getNameReplacements(core, storyId),
  });
}
