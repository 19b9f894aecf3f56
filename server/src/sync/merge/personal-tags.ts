import type { RecordOf, Tombstone } from '../records';
import type { FieldMerger } from './field-merger';
import type { RecordSet } from './record-set';
import { acceptTombstone, isDeletedBy, isRestoredBy } from './tombstones';

type StoryTag = RecordOf<'storyTag'>;

/** Follows renames and merges from `tagId` to a tag that still exists. */
function findReplacementId(records: RecordSet, tagId: string): string | undefined {
  const visitedIds = new Set<string>();
  let tag = records.findRecord('personalTag', tagId);
  while (tag?.type === 'tombstone' && tag.replacedBy && !visitedIds.has(tag.id)) {
    visitedIds.add(tag.id);
    tag = records.findRecord('personalTag', tag.replacedBy);
  }
  return tag?.type === 'personalTag' ? tag.id : undefined;
}

/** Deletes a link to a deleted tag, and links its story to `replacementId` if there is one. */
function replaceLink(records: RecordSet, link: StoryTag, replacementId: string | undefined): void {
  const { storyId, isDeleted } = link;
  records.saveRecord({
    type: 'tombstone',
    recordType: 'storyTag',
    id: link.id,
    storyId,
    updatedAt: isDeleted.updatedAt,
  });
  if (!replacementId) return;
  const id = `${storyId}:${replacementId}`;
  const stored = records.findRecord('storyTag', id);
  if (!stored || (stored.type === 'tombstone' && stored.updatedAt < isDeleted.updatedAt)) {
    records.saveRecord({ ...link, id, personalTagId: replacementId });
  }
}

/** A link follows a renamed tag, and restores a tag that was deleted before the link was made. */
function resolveDeletedTag(records: RecordSet, link: StoryTag, tag: Tombstone): void {
  const replacementId = findReplacementId(records, tag.id);
  const { deletedName } = records.getMergeState(tag);
  if (!replacementId && deletedName && link.isDeleted.updatedAt > tag.updatedAt) {
    records.saveRecord({
      type: 'personalTag',
      id: tag.id,
      name: deletedName,
      isDeleted: link.isDeleted,
    });
  } else {
    replaceLink(records, link, replacementId);
  }
}

export function mergeStoryTag(
  records: RecordSet,
  merger: FieldMerger,
  change: StoryTag,
): 'incomplete' | undefined {
  const tag = records.findRecord('personalTag', change.personalTagId);
  if (!tag) return 'incomplete';
  const stored = records.findRecord('storyTag', change.id);
  if (stored?.type === 'tombstone' && !isRestoredBy(merger, stored, change.isDeleted))
    return undefined;
  const isDeleted =
    stored?.type === 'storyTag'
      ? merger.mergeField('isDeleted', stored.isDeleted, change.isDeleted)
      : merger.acceptField('isDeleted', change.isDeleted);
  const link = { ...change, isDeleted };
  records.saveRecord(link, merger.getState());
  if (tag.type === 'tombstone') resolveDeletedTag(records, link, tag);
  return undefined;
}

export function mergePersonalTag(
  records: RecordSet,
  merger: FieldMerger,
  change: RecordOf<'personalTag'>,
): undefined {
  const stored = records.findRecord('personalTag', change.id);
  if (stored?.type === 'personalTag') {
    const name = merger.mergeField('name', stored.name, change.name);
    const isDeleted = merger.mergeField('isDeleted', stored.isDeleted, change.isDeleted);
    records.saveRecord({ ...stored, name, isDeleted }, merger.getState());
    return;
  }
  const name = merger.acceptField('name', change.name);
  if (stored && !isRestoredBy(merger, stored, change.isDeleted)) {
    const { deletedName = name } = merger.previousState;
    records.saveRecord(stored, merger.getState({ deletedName }));
    return;
  }
  const isDeleted = merger.acceptField('isDeleted', change.isDeleted);
  records.saveRecord({ ...change, name, isDeleted }, merger.getState());
}

/** Also moves or deletes the links that the deleting client had not seen. */
export function deletePersonalTag(
  records: RecordSet,
  merger: FieldMerger,
  change: Tombstone,
): undefined {
  const stored = records.findRecord('personalTag', change.id);
  const tombstone = acceptTombstone(merger, change);
  if (!tombstone || !isDeletedBy(stored, tombstone)) return;
  records.saveRecord(
    tombstone,
    merger.getState(stored?.type === 'personalTag' ? { deletedName: stored.name } : {}),
  );
  const replacementId = findReplacementId(records, change.id);
  for (const link of records.listRecords('storyTag')) {
    if (link.personalTagId === change.id) replaceLink(records, link, replacementId);
  }
}
