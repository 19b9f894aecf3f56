import type { StoryPage, StorySummary } from '@tuckleaf/core/library';
import type { GroupKey, StoryGroup } from '@tuckleaf/domain/filters';

export type LibraryRow = { key: string } & (
  | { type: 'card'; story: StorySummary }
  | { type: 'tiles'; stories: StorySummary[] }
  | { type: 'group'; group: StoryGroup; isExpanded: boolean }
  | { type: 'more'; group: StoryGroup; shownCount: number }
);

export interface GroupSection {
  group: StoryGroup;
  /** `null` while the group is collapsed. */
  page: StoryPage | null;
}

export function getGroupId({ facet, value }: GroupKey): string {
  return JSON.stringify([facet, value]);
}

/** Returns a card for each story, or rows of `columnCount` tiles. */
export function buildStoryRows(
  pages: readonly StoryPage[],
  columnCount: number | null,
  keyPrefix = '',
): LibraryRow[] {
  // A story whose sort value changes between two fetches is in both pages until the next refresh.
  const storiesById = new Map(
    pages.flatMap((page) => page.stories.map((story) => [story.id, story])),
  );
  const stories = [...storiesById.values()];
  if (columnCount === null) {
    return stories.map((story) => ({ type: 'card', key: keyPrefix + story.id, story }));
  }
  return Array.from({ length: Math.ceil(stories.length / columnCount) }, (_, rowIndex) => ({
    type: 'tiles',
    key: `${keyPrefix}tiles:${rowIndex}`,
    stories: stories.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

export function buildGroupRows(
  sections: readonly GroupSection[],
  columnCount: number | null,
): LibraryRow[] {
  return sections.flatMap(({ group, page }) => {
    const key = getGroupId(group);
    const rows: LibraryRow[] = [{ type: 'group', key, group, isExpanded: page !== null }];
    if (page !== null) rows.push(...buildStoryRows([page], columnCount, key));
    if (page?.nextCursor) {
      rows.push({ type: 'more', key: `${key}more`, group, shownCount: page.stories.length });
    }
    return rows;
  });
}
