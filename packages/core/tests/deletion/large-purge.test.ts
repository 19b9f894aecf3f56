import { EMPTY_QUERY } from '@tuckleaf/domain/filters';
import { expect, test } from 'vitest';

import { generateStories } from '../../dev/generate-library';
import { seedLibrary } from '../../dev/seed-library';
import { deleteStories, purgeDeletedStories } from '../../src/deletion';
import { listFacetCounts } from '../../src/library';
import { createTestContext } from '../support/context';
import { FAULT_KINDS, injectFaultAtEveryWrite } from '../support/faults';

const KEPT_STORY_COUNT = 20;
const STORIES = [...generateStories(1, 170)];

async function deleteMostStories(context) {
  await seedLibrary(context, STORIES);
  const deletedIds = STORIES.slice(KEPT_STORY_COUNT).map((story) => story.id);
  await deleteStories(context, deletedIds);
}

/** Purges on a clock that ends each transaction after one batch, and calls `read` between them. */
async function readDuringPurge(read) {
  let now = 0;
  const context = await createTestContext({ clock: { now: () => (now += 1_000) } });
  await deleteMostStories(context);
  const results = [];
  async function runTransaction(work) {
    const result = await context.database.runTransaction(work);
    results.push(await read(context));
    return result;
  }

  await purgeDeletedStories({ ...context, database: { ...context.database, runTransaction } });
  return [...new Set(results)];
}

test('a large purge lets other queries run between its transactions', async () => {
  const storyCounts = await readDuringPurge(
    async ({ database }) => (await database.query('SELECT 1 FROM story')).length,
  );

  expect(storyCounts).toEqual([70, KEPT_STORY_COUNT]);
});

test('facet counts are right after each transaction of a purge', async () => {
  const ratedCounts = await readDuringPurge(async (context) => {
    const request = { query: EMPTY_QUERY, facets: ['rating'], limit: 10 };
    const counts = await listFacetCounts(context, request);
    return counts.reduce((sum, count) => sum + count.storyCount, 0);
  });

  expect(ratedCounts).toEqual([KEPT_STORY_COUNT]);
});

test.each(FAULT_KINDS)(
  'each tag has its true link count after a %s fault at any write of a purge',
  { timeout: 60_000 },
  (kind) =>
    injectFaultAtEveryWrite(kind, {
      arrange: deleteMostStories,
      act: (context) => purgeDeletedStories(context),
      async verify({ database }) {
        expect(await database.query('SELECT id, link_count FROM tag ORDER BY id')).toEqual(
          await database.query(
            'SELECT tag_id AS id, count(*) AS link_count FROM story_tag GROUP BY tag_id ORDER BY id',
          ),
        );
      },
    }),
);
