import type { RecordContext } from '@tuckleaf/core';
import { GROUP_PAGE_SIZE, listGroups, listStoryPage } from '@tuckleaf/core/library';
import {
  getStoryOrder,
  type GroupKey,
  type LibraryView,
  type StoryQuery,
} from '@tuckleaf/domain/filters';
import { useCallback, useState } from 'react';

import { useLocalQuery } from '../useLocalQuery';
import { getGroupId, type GroupSection } from './library-rows';
import { LIVE_QUERY_OPTIONS, MATCH_TOPICS, SUMMARY_TOPICS } from './useLiveQuery';

/** The number of stories that a group shows when it is expanded. */
export const INITIAL_STORY_LIMIT = 12;

/** Loads the groups, and the stories of those that are expanded. At first only the first one is. */
export function useStoryGroups(query: StoryQuery, view: LibraryView, isEnabled: boolean) {
  const [paging, setPaging] = useState({ query, facet: view.groupBy, limit: GROUP_PAGE_SIZE });
  const [storyLimits, setStoryLimits] = useState<Record<string, number>>({});
  const facet = view.groupBy;
  const limit = paging.query === query && paging.facet === facet ? paging.limit : GROUP_PAGE_SIZE;

  async function loadSections(core: RecordContext) {
    if (facet === null) return { sections: [], hasMore: false };
    const { groups, hasMore } = await listGroups(core, { query, facet, limit });
    const sections = groups.map(async (group, index): Promise<GroupSection> => {
      const storyLimit = storyLimits[getGroupId(group)] ?? (index === 0 ? INITIAL_STORY_LIMIT : 0);
      if (storyLimit === 0) return { group, page: null };
      const order = getStoryOrder(view, group);
      return { group, page: await listStoryPage(core, { query, order, group, limit: storyLimit }) };
    });
    return { sections: await Promise.all(sections), hasMore };
  }

  const result = useLocalQuery({
    queryKey: ['storyGroups', query, facet, getStoryOrder(view), limit, storyLimits],
    queryFn: loadSections,
    topics: [...MATCH_TOPICS, ...SUMMARY_TOPICS],
    enabled: isEnabled,
    ...LIVE_QUERY_OPTIONS,
  });

  /** A limit of 0 collapses the group. */
  const setStoryLimit = useCallback((group: GroupKey, storyLimit: number) => {
    setStoryLimits((limits) => ({ ...limits, [getGroupId(group)]: storyLimit }));
  }, []);

  function loadMore() {
    if (result.data?.hasMore && !result.isPlaceholderData) {
      setPaging({ query, facet, limit: limit * 2 });
    }
  }

  return { result, loadMore, setStoryLimit };
}
