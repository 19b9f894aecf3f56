import type { PersonalTag } from '@tuckleaf/domain';

import type { Transaction } from '../database/database';
import { getStoryTagId, recordEdits } from '../edits';
import {
  insertPersonalTagLinks,
  listPersonalTagLinks,
  removePersonalTagLinks,
  removePersonalTags,
  savePersonalTags,
  type PersonalTagLink,
} from './personal-tag-repository';

function recordLinkEdits(transaction: Transaction, links: readonly PersonalTagLink[]) {
  return recordEdits(
    transaction,
    links.map(({ storyId, personalTagId }) => ({
      recordType: 'storyTag',
      recordId: getStoryTagId(storyId, personalTagId),
      storyId,
      fields: ['isDeleted'],
    })),
  );
}

/** Creates or respells `tags` as a local edit. */
export async function writePersonalTags(
  transaction: Transaction,
  tags: readonly PersonalTag[],
): Promise<void> {
  await savePersonalTags(transaction, tags);
  await recordEdits(
    transaction,
    tags.map((tag) => ({
      recordType: 'personalTag',
      recordId: tag.id,
      storyId: null,
      fields: ['name', 'isDeleted'],
    })),
  );
}

/** Adds `links` as a local edit, and returns those that were new. */
export async function linkPersonalTags(
  transaction: Transaction,
  links: readonly PersonalTagLink[],
): Promise<PersonalTagLink[]> {
  const insertedLinks = await insertPersonalTagLinks(transaction, links);
  await recordLinkEdits(transaction, insertedLinks);
  return insertedLinks;
}

/** Removes `links` as a local edit, and returns those that existed. */
export async function unlinkPersonalTags(
  transaction: Transaction,
  links: readonly PersonalTagLink[],
): Promise<PersonalTagLink[]> {
  const removedLinks = await removePersonalTagLinks(transaction, links);
  await recordLinkEdits(transaction, removedLinks);
  return removedLinks;
}

/** Removes a tag and its links as a local edit, and returns the links. */
export async function tombstonePersonalTag(
  transaction: Transaction,
  personalTagId: string,
): Promise<PersonalTagLink[]> {
  const links = await listPersonalTagLinks(transaction, personalTagId);
  await removePersonalTags(transaction, [personalTagId]);
  await recordLinkEdits(transaction, links);
  await recordEdits(transaction, [
    { recordType: 'personalTag', recordId: personalTagId, storyId: null, fields: ['isDeleted'] },
  ]);
  return links;
}
