import { derivePersonalTagId } from '@tuckleaf/domain';

import type { RecordContext, Transaction } from '../src';
import { insertPersonalTagLinks, savePersonalTags } from '../src/personal-tags';
import { saveStoryMetadata } from '../src/stories';
import type { GeneratedStory } from './generate-library';

const BATCH_SIZE = 10_000;
/** In KiB. Without it, a large seed spends most of its time rewriting evicted index pages. */
const SEEDING_CACHE_SIZE = 400_000;

async function saveBatch(transaction: Transaction, stories: GeneratedStory[]): Promise<void> {
  await saveStoryMetadata(
    transaction,
    stories.map((story) => ({ storyId: story.id, metadata: story, addedAt: story.addedAt })),
  );
  const states = stories.map(({ id, status, userRating, lastOpenedAt, finishedAt }) => [
    id,
    status,
    userRating,
    lastOpenedAt,
    finishedAt,
  ]);
  await transaction.execute(
    `UPDATE story SET status = value ->> 1, user_rating = value ->> 2,
       last_opened_at = value ->> 3, finished_at = value ->> 4
     FROM json_each(?) WHERE story.id = value ->> 0`,
    [JSON.stringify(states)],
  );

  for (const name of new Set(stories.flatMap((story) => story.personalTags))) {
    const personalTagId = derivePersonalTagId(name);
    const links = stories
      .filter((story) => story.personalTags.includes(name))
      .map((story) => ({ storyId: story.id, personalTagId }));
    await savePersonalTags(transaction, [{ id: personalTagId, name }]);
    await insertPersonalTagLinks(transaction, links);
  }
}

/** Saves generated stories in one transaction, without recording them as edits. */
export async function seedLibrary(
  { database }: RecordContext,
  stories: Iterable<GeneratedStory>,
): Promise<void> {
  const [setting] = await database.query<{ cache_size: number }>('PRAGMA cache_size');
  await database.query(`PRAGMA cache_size = -${SEEDING_CACHE_SIZE}`);
  await database.runTransaction(async (transaction) => {
    const batch: GeneratedStory[] = [];
    for (const story of stories) {
      if (batch.push(story) === BATCH_SIZE) await saveBatch(transaction, batch.splice(0));
    }
    await saveBatch(transaction, batch);
  });
  await database.query(`PRAGMA cache_size = ${setting?.cache_size}`);
}
