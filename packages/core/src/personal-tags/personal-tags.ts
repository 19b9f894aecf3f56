import { derivePersonalTagId, type PersonalTag } from '@tuckleaf/domain';
import { personalTagNameSchema } from '@tuckleaf/domain/filters';

import type { RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { recordTagReplacement } from '../edits';
import { renameTagInSavedFilters, saveFilters } from '../saved-filters';
import type { UndoEdit } from '../stories';
import {
  linkPersonalTags,
  tombstonePersonalTag,
  unlinkPersonalTags,
  writePersonalTags,
} from './personal-tag-edits';
import { findPersonalTag, listPersonalTagLinks } from './personal-tag-repository';

function createPersonalTag(name: string): PersonalTag {
  return { id: derivePersonalTagId(name), name: personalTagNameSchema.parse(name) };
}

function createLinks(storyIds: readonly string[], personalTagId: string) {
  return storyIds.map((storyId) => ({ storyId, personalTagId }));
}

async function getPersonalTag(transaction: Transaction, personalTagId: string) {
  const tag = await findPersonalTag(transaction, personalTagId);
  if (tag === null) throw new RangeError(`No personal tag has the id ${personalTagId}`);
  return tag;
}

/** Links `tag` to `storyIds`, creating it if it is new. Returns the function that reverts both. */
async function attachTag(transaction: Transaction, storyIds: readonly string[], tag: PersonalTag) {
  const isNew = (await findPersonalTag(transaction, tag.id)) === null;
  if (isNew) await writePersonalTags(transaction, [tag]);
  const addedLinks = await linkPersonalTags(transaction, createLinks(storyIds, tag.id));

  return async (undoTransaction: Transaction) => {
    await unlinkPersonalTags(undoTransaction, addedLinks);
    if (isNew && (await listPersonalTagLinks(undoTransaction, tag.id)).length === 0) {
      await tombstonePersonalTag(undoTransaction, tag.id);
    }
  };
}

/** Tags stories. A name that differs from an existing tag's only in case is that tag. */
export function addPersonalTag(
  { database }: RecordContext,
  storyIds: readonly string[],
  name: string,
): Promise<UndoEdit> {
  return database.runTransaction(async (transaction) => {
    const detachTag = await attachTag(transaction, storyIds, createPersonalTag(name));
    return () => database.runTransaction(detachTag);
  });
}

function createRestore(
  { database }: RecordContext,
  tag: PersonalTag,
  links: { storyId: string }[],
) {
  return async () => {
    const storyIds = links.map((link) => link.storyId);
    await database.runTransaction((transaction) => attachTag(transaction, storyIds, tag));
  };
}

/** Removes a tag from stories. The tag itself stays, for use on others. */
export function removePersonalTag(
  context: RecordContext,
  storyIds: readonly string[],
  personalTagId: string,
): Promise<UndoEdit> {
  return context.database.runTransaction(async (transaction) => {
    const tag = await getPersonalTag(transaction, personalTagId);
    const links = await unlinkPersonalTags(transaction, createLinks(storyIds, personalTagId));
    return createRestore(context, tag, links);
  });
}

/** Deletes a tag and removes it from every story. */
export function deletePersonalTag(
  context: RecordContext,
  personalTagId: string,
): Promise<UndoEdit> {
  return context.database.runTransaction(async (transaction) => {
    const tag = await getPersonalTag(transaction, personalTagId);
    return createRestore(context, tag, await tombstonePersonalTag(transaction, personalTagId));
  });
}

/**
 * Ids derive from names, so the stories move to the id of `newTag` and the old id becomes a
 * tombstone. A change of case keeps the id and the links. Returns the function that reverts it.
 */
async function replaceTag(transaction: Transaction, oldTag: PersonalTag, newTag: PersonalTag) {
  if (newTag.id === oldTag.id) {
    await writePersonalTags(transaction, [newTag]);
    return (undoTransaction: Transaction) => writePersonalTags(undoTransaction, [oldTag]);
  }
  const links = await tombstonePersonalTag(transaction, oldTag.id);
  const storyIds = links.map((link) => link.storyId);
  const detachNewTag = await attachTag(transaction, storyIds, newTag);
  await recordTagReplacement(transaction, oldTag.id, newTag.id);

  return async (undoTransaction: Transaction) => {
    await detachNewTag(undoTransaction);
    await attachTag(undoTransaction, storyIds, oldTag);
  };
}

/** Renames a tag, or merges it into the tag that already has `name`. Saved filters follow. */
export function renamePersonalTag(
  { database }: RecordContext,
  personalTagId: string,
  name: string,
): Promise<UndoEdit> {
  return database.runTransaction(async (transaction) => {
    const newTag = createPersonalTag(name);
    const oldTag = await getPersonalTag(transaction, personalTagId);
    const restoreOldTag = await replaceTag(transaction, oldTag, newTag);
    const previousFilters = await renameTagInSavedFilters(transaction, oldTag.name, newTag.name);

    return () =>
      database.runTransaction(async (undoTransaction) => {
        await restoreOldTag(undoTransaction);
        await saveFilters(undoTransaction, previousFilters);
      });
  });
}
