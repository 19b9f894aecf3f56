import { EMPTY_FILTER } from '@tuckleaf/domain/filters';

import { listStoryPage } from '../../src/library';
import { createTestContext, saveTestStory } from './context';

export const TITLE_ORDER = { field: 'title', direction: 'ascending' };

export const includeValue = (facet, value) => ({ facet, value, mode: 'include' });
export const excludeValue = (facet, value) => ({ facet, value, mode: 'exclude' });

export function createQuery({ searchText = '', ...filter } = {}) {
  return { filter: { ...EMPTY_FILTER, ...filter }, searchText };
}

/** Creates a library with one story for each entry, keyed by title. */
export async function createLibrary(fieldsByTitle) {
  const context = await createTestContext();
  const storyIds = {};
  for (const [title, fields] of Object.entries(fieldsByTitle)) {
    storyIds[title] = await saveTestStory(context, { sourceWorkId: title, title, ...fields });
  }
  return { context, storyIds };
}

export async function listTitles(context, queryFields = {}, order = TITLE_ORDER) {
  const page = await listStoryPage(context, { query: createQuery(queryFields), order });
  return page.stories.map((story) => story.title);
}

/** Follows the cursors to the last page, and calls `afterPage` between pages. */
export async function listAllPages(context, request, afterPage = async () => {}) {
  const stories = [];
  let cursor = null;
  do {
    const page = await listStoryPage(context, { ...request, cursor });
    stories.push(...page.stories);
    cursor = page.nextCursor;
    await afterPage();
  } while (cursor !== null);
  return stories;
}

/** Returns the timestamp of a field's last local edit, or 0. */
export async function getEditTimestamp(context, recordType, recordId, field) {
  const [row] = await context.database.query(
    `SELECT updated_at AS updatedAt FROM field_timestamp
     WHERE record_type = ? AND record_id = ? AND field = ?`,
    [recordType, recordId, field],
  );
  return row?.updatedAt ?? 0;
}
