import type { GroupFacet, StoryGroup, StoryQuery } from '@tuckleaf/domain/filters';

import type { RecordContext } from '../context';
import { countFacetValues } from './facets';
import { countStories } from './stories';

export const GROUP_PAGE_SIZE = 40;

interface GroupRequest {
  query: StoryQuery;
  facet: GroupFacet;
  limit?: number;
}

interface GroupList {
  groups: StoryGroup[];
  /** Whether a higher `limit` returns more groups. */
  hasMore: boolean;
}

/**
 * Returns the first `limit` groups of the matching stories: statuses in their own order, others
 * largest first. The stories without a value of `facet` form one more group after the last.
 */
export async function listGroups(
  context: RecordContext,
  { query, facet, limit = GROUP_PAGE_SIZE }: GroupRequest,
): Promise<GroupList> {
  const counts = await countFacetValues(context, { query, facets: [facet], limit: limit + 1 });
  const groups: StoryGroup[] = counts
    .filter((count) => count.storyCount > 0)
    .map((count) => ({ ...count, facet }));
  if (groups.length > limit) return { groups: groups.slice(0, limit), hasMore: true };

  const storyCount = await countStories(context, query, { facet, value: null });
  if (storyCount > 0) groups.push({ facet, value: null, storyCount });
  return { groups, hasMore: false };
}
