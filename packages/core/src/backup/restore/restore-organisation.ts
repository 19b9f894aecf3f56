import { derivePersonalTagId } from '@tuckleaf/domain';
import type { NameReplacement } from '@tuckleaf/domain/name-replacement';

import type { Transaction } from '../../database/database';
import type { LibraryExport } from '../../export';
import { groupByStory } from '../../group-by';
import {
  listNameReplacements,
  normalizeNameReplacements,
  saveNameReplacements,
} from '../../name-replacements';
import { linkPersonalTags, listPersonalTags, writePersonalTags } from '../../personal-tags';
import { listSavedFilters, saveFilters } from '../../saved-filters';
import { listStoryIds, type MatchedStory } from './match-stories';
import { listMissingFilters } from './merge-rules';

export async function restoreSavedFilters(
  transaction: Transaction,
  { savedFilters }: LibraryExport,
): Promise<void> {
  const localFilters = await listSavedFilters(transaction);
  await saveFilters(transaction, listMissingFilters(localFilters, savedFilters));
}

/** Creates the missing tags, and returns the id of each name. An existing tag keeps its spelling. */
export async function restorePersonalTags(
  transaction: Transaction,
  library: LibraryExport,
): Promise<Map<string, string>> {
  const names = new Set([library, ...library.stories].flatMap((owner) => owner.personalTags));
  const tags = [...names].map((name) => ({ id: derivePersonalTagId(name), name }));
  const storedIds = new Set((await listPersonalTags(transaction)).map((tag) => tag.id));
  const missingTags = tags.filter((tag) => !storedIds.has(tag.id));
  await writePersonalTags(transaction, missingTags);
  return new Map(tags.map((tag) => [tag.name, tag.id]));
}

export async function restoreTagLinks(
  transaction: Transaction,
  stories: readonly MatchedStory[],
  tagIdsByName: ReadonlyMap<string, string>,
): Promise<void> {
  const links = stories.flatMap(({ storyId, record }) =>
    record.personalTags
      .flatMap((name) => tagIdsByName.get(name) ?? [])
      .map((personalTagId) => ({ storyId, personalTagId })),
  );
  await linkPersonalTags(transaction, links);
}

/** Adds the placeholders that a story has no replacement for. */
export async function restoreNameReplacements(
  transaction: Transaction,
  stories: readonly MatchedStory[],
): Promise<void> {
  const getLocalList = groupByStory(await listNameReplacements(transaction, listStoryIds(stories)));
  const lists = new Map<string, NameReplacement[]>();
  for (const { storyId, record } of stories) {
    const localList = getLocalList(storyId);
    const mergedList = normalizeNameReplacements([...localList, ...record.nameReplacements]);
    if (mergedList.length > localList.length) lists.set(storyId, mergedList);
  }
  await saveNameReplacements(transaction, lists);
}
