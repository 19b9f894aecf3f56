import type { ChangeOf, SyncChange } from '@tuckleaf/api-client';

import { listHighlightsByIds } from '../../annotations/highlight-repository';
import { listNotesByIds } from '../../annotations/note-repository';
import type { SqlReader } from '../../database/database';
import { parseStoryTagId, type RecordType } from '../../edits';
import { listProgress } from '../../progress/progress-repository';
import { listSessions } from '../../sessions/session-repository';
import { listStoriesByIds } from '../../stories';
import { indexById, listIds, type RecordFields } from '../field-index';
import type { RecordKey } from '../outbox-repository';
import { listNoteRevisions } from '../record-repository';
import type { DeviceIdentity } from '../sync-run';
import { listExistingLinks, listTagStates } from '../tag-repository';
import {
  stampField,
  toHighlightChange,
  toNoteChange,
  toProgressChange,
  toSessionChange,
  toStoryChange,
} from './changes';

type Tombstone = ChangeOf<'tombstone'>;

/** Returns `undefined` if the record does not exist and there is no deletion to send. */
type BuildChange = (key: RecordKey, fields: RecordFields) => SyncChange | undefined;

type LoadBuilder = (
  reader: SqlReader,
  keys: readonly RecordKey[],
  device: DeviceIdentity,
) => Promise<BuildChange>;

function toTombstone(
  recordType: Tombstone['recordType'],
  { id, storyId }: RecordKey,
  { isDeleted }: RecordFields,
): Tombstone | undefined {
  if (!isDeleted?.outboxState) return undefined;
  return { type: 'tombstone', recordType, id, storyId, updatedAt: isDeleted.updatedAt };
}

/** Each reads the records of one type at once, and returns the function that converts them. */
export const BUILDER_LOADERS: Record<RecordType, LoadBuilder> = {
  async story(reader, keys) {
    const stories = indexById(await listStoriesByIds(reader, listIds(keys)));
    return ({ id }, fields) => {
      const story = stories.get(id);
      return story && toStoryChange(story, fields);
    };
  },

  async progress(reader, keys, device) {
    const rows = await listProgress(reader, listIds(keys));
    const rowsByStoryId = new Map(rows.map((row) => [row.storyId, row]));
    return ({ id }, fields) => {
      const progress = rowsByStoryId.get(id);
      return progress && toProgressChange(progress, fields, device);
    };
  },

  async highlight(reader, keys) {
    const highlights = indexById(await listHighlightsByIds(reader, listIds(keys)));
    return (key, fields) => {
      const highlight = highlights.get(key.id);
      return highlight
        ? toHighlightChange(highlight, fields)
        : toTombstone('highlight', key, fields);
    };
  },

  async note(reader, keys) {
    const notes = indexById(await listNotesByIds(reader, listIds(keys)));
    const revisions = indexById(await listNoteRevisions(reader, listIds(keys)));
    return (key, fields) => {
      const note = notes.get(key.id);
      const change = note ? toNoteChange(note, fields) : toTombstone('note', key, fields);
      return change && { ...change, baseRevision: revisions.get(key.id)?.revision };
    };
  },

  async personalTag(reader, keys) {
    const tags = indexById(await listTagStates(reader, listIds(keys)));
    return (key, fields) => {
      const { name, replacedBy } = tags.get(key.id) ?? {};
      if (name) {
        const isDeleted = stampField(fields, 'isDeleted', false);
        return {
          type: 'personalTag',
          id: key.id,
          name: stampField(fields, 'name', name),
          isDeleted,
        };
      }
      const tombstone = toTombstone('personalTag', key, fields);
      return tombstone && { ...tombstone, replacedBy: replacedBy ?? undefined };
    };
  },

  async storyTag(reader, keys) {
    const links = indexById(await listExistingLinks(reader, listIds(keys).map(parseStoryTagId)));
    return (key, fields) => {
      const link = links.get(key.id);
      if (!link) return toTombstone('storyTag', key, fields);
      return { type: 'storyTag', ...link, isDeleted: stampField(fields, 'isDeleted', false) };
    };
  },

  async session(reader, keys) {
    const sessions = indexById(
      await listSessions(
        reader,
        keys.flatMap((key) => key.storyId ?? []),
      ),
    );
    return ({ id }, fields) => {
      const session = sessions.get(id);
      return session && toSessionChange(session, fields);
    };
  },
};
