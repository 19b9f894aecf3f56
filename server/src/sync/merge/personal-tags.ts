import type { RecordOf, Tombstone } from '../records';
import type { FieldMerger } from './field-merger';
import type { RecordSet } from './record-set';
import { acceptTombstone, isDeletedBy, isRestoredBy } from './tombstones';

type StoryTag = RecordOf<'storyTag'>;

/** Follows renames and merges from `tombstone` to a tag, a plain deletion or an unknown id. */
function followReplacements(records: RecordSet, tombstone: Tombstone) {
  const visitedIds = new Set<string>();
  let tag: RecordOf<'personalTag'> | Tombstone | undefined = tombstone;
  while (tag?.type === 'tombstone' && tag.replacedBy && !visitedIds.has(tag.id)) {
    visitedIds.add(tag.id);
    tag = records.findRecord('personalTag', tag.replacedBy);
  }
  return tag;
}

/** Deletes a link to `deletedTag`, and links its story to the tag's replacement if it has one. */
function replaceLink(records: RecordSet, link: StoryTag, deletedTag: Tombstone): void {
  const { storyId } = link;
  const updatedAt = Math.max(link.isDeleted.updatedAt, deletedTag.updatedAt);
  records.saveRecord({
    type: 'tombstone',
    recordType: 'storyTag',
    id: link.id,
    storyId,
    updatedAt,
  });

  const replacement = followReplacements(records, deletedTag);
  if (replacement?.type !== 'personalTag') return;
  const id = `${storyId}:${replacement.id}`;
  const stored = records.findRecord('storyTag', id);
  if (!stored || (stored.type === 'tombstone' && stored.updatedAt <= updatedAt)) {
    records.saveRecord({
      ...link,
      id,
      personalTagId: replacement.id,
      isDeleted: { value: false, updatedAt },
    });
  }
}

/** A link follows a renamed tag, and restores a tag that was deleted before the link was made. */
function resolveDeletedTag(records: RecordSet, link: StoryTag, tag: Tombstone): void {
  const isReplaced = followReplacements(records, tag)?.type === 'personalTag';
  const { deletedName } = records.getMergeState(tag);
  if (!isReplaced && deletedName && link.isDeleted.updatedAt > tag.updatedAt) {
    records.saveRecord({
      type: 'personalTag',
      id: tag.id,
      name: deletedName,
      isDeleted: link.isDeleted,
    });
  } else {
    replaceLink(records, link, tag);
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
  if (stored?.type === 'tombstone' && !isRestoredBy(merger, stored, change.isDeleted)) {
    return undefined;
  }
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

/** Also resolves the links that the deleting client had not seen. */
export function deletePersonalTag(
  records: RecordSet,
  merger: FieldMerger,
  change: Tombstone,
): undefined {
  const stored = records.findRecord('personalTag', change.id);
  const tombstone = acceptTombstone(merger, change);
  if (!tombstone || !isDeletedBy(stored, tombstone)) return;
  // The tag stays if its links have no target, as when two tags are merged into each other.
  const replacement = followReplacements(records, tombstone);
  if (stored?.type === 'personalTag' && (!replacement || replacement === stored)) return;
  records.saveRecord(
    tombstone,
    merger.getState(stored?.type === 'personalTag' ? { deletedName: stored.name } : {}),
  );

  for (const link of records.listRecords('storyTag')) {
    if (link.personalTagId === change.id) resolveDeletedTag(records, link, tombstone);
  }
}
