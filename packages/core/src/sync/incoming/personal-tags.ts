import type { Transaction } from '../../database/database';
import { parseStoryTagId } from '../../edits';
import {
  insertPersonalTagLinks,
  removePersonalTagLinks,
  savePersonalTags,
} from '../../personal-tags/personal-tag-repository';
import { listIds } from '../field-index';
import { exchangePendingLinks, markTagsSynced, removeSyncedTags } from '../tag-repository';
import { selectRecords, selectTombstones, type ReceivedBatch } from './received-batch';

export async function applyPersonalTags(
  transaction: Transaction,
  batch: ReceivedBatch,
): Promise<void> {
  const tags = selectRecords(batch.records, 'personalTag')
    .filter((tag) => batch.acceptField(tag, 'isDeleted', tag.isDeleted.updatedAt))
    .filter((tag) => batch.acceptField(tag, 'name', tag.name.updatedAt))
    .map(({ id, name }) => ({ id, name: name.value }));
  const addedLinks = selectRecords(batch.records, 'storyTag')
    .filter((link) => batch.acceptField(link, 'isDeleted', link.isDeleted.updatedAt))
    .map((link) => parseStoryTagId(link.id));
  const deletedLinks = batch.acceptTombstones('storyTag').map(parseStoryTagId);
  const deletedTags = selectTombstones(batch.records, 'personalTag').filter(
    (tombstone) => !batch.isProtected(tombstone, 'isDeleted'),
  );

  if (tags.length + addedLinks.length + deletedLinks.length > 0) {
    await savePersonalTags(transaction, tags);
    await markTagsSynced(transaction, listIds(tags));
    const readyLinks = await exchangePendingLinks(transaction, addedLinks, deletedLinks);
    await insertPersonalTagLinks(transaction, readyLinks);
    await removePersonalTagLinks(transaction, deletedLinks);
  }
  await removeSyncedTags(transaction, listIds(deletedTags));
}
