import { toSyncedMetadata, type ChangeOf } from '@tuckleaf/api-client';
import type { Highlight, Note, Progress, ReadingSession, Story } from '@tuckleaf/domain';

import type { RecordFields } from '../field-index';
import type { DeviceIdentity } from '../sync-run';

/** A value that the user never set has the timestamp 0, and overwrites nothing. */
export function stampField<const Value>(fields: RecordFields, name: string, value: Value) {
  return { value, updatedAt: fields[name]?.updatedAt ?? 0 };
}

/** A change that carries `isDeleted` carries every field. Any other has only the edited ones. */
function stampIfUnsent<const Value>(fields: RecordFields, name: string, value: Value) {
  const outboxState = fields.isDeleted?.outboxState ?? fields[name]?.outboxState;
  return outboxState ? stampField(fields, name, value) : undefined;
}

export function toStoryChange(story: Story, fields: RecordFields): ChangeOf<'story'> {
  const { id, addedAt, status, finishedAt } = story;
  return {
    type: 'story',
    id,
    addedAt,
    metadata: stampIfUnsent(fields, 'metadata', toSyncedMetadata(story)),
    status: stampIfUnsent(fields, 'status', { status, finishedAt }),
    userRating: stampIfUnsent(fields, 'userRating', story.userRating),
    lastOpenedAt: stampIfUnsent(fields, 'lastOpenedAt', story.lastOpenedAt),
    isDeleted: stampIfUnsent(fields, 'isDeleted', false),
  };
}

export function toProgressChange(
  progress: Progress,
  fields: RecordFields,
  device: DeviceIdentity,
): ChangeOf<'progress'> {
  const { storyId, chapterIndex, offsetRatio, overallPercent } = progress;
  const deviceId =
    progress.deviceId === device.deviceId ? device.syncedDeviceId : progress.deviceId;
  return {
    type: 'progress',
    id: storyId,
    position: stampField(fields, 'position', {
      chapterIndex,
      offsetRatio,
      overallPercent,
      deviceId,
    }),
    overriddenAt: fields.override?.updatedAt ?? 0,
  };
}

export function toHighlightChange(
  highlight: Highlight,
  fields: RecordFields,
): ChangeOf<'highlight'> {
  const { id, storyId, createdAt, chapterIndex, quote, prefix, suffix } = highlight;
  return {
    type: 'highlight',
    id,
    storyId,
    createdAt,
    anchor: stampIfUnsent(fields, 'anchor', { chapterIndex, quote, prefix, suffix }),
    color: stampIfUnsent(fields, 'color', highlight.color),
    isDeleted: stampIfUnsent(fields, 'isDeleted', false),
  };
}

export function toNoteChange(note: Note, fields: RecordFields): ChangeOf<'note'> {
  const { id, storyId, isConflictCopy, scope, chapterIndex, highlightId } = note;
  return {
    type: 'note',
    id,
    storyId,
    isConflictCopy,
    target: stampField(fields, 'target', { scope, chapterIndex, highlightId }),
    body: stampIfUnsent(fields, 'body', note.body),
    isDeleted: stampIfUnsent(fields, 'isDeleted', false),
  };
}

export function toSessionChange(
  { id, storyId, ...session }: ReadingSession,
  fields: RecordFields,
): ChangeOf<'session'> {
  return { type: 'session', id, storyId, session: stampField(fields, 'session', session) };
}
