export const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const STORY_ID = createId(900_001);
const HIGHLIGHT_ID = createId(900_002);
export const NOTE_ID = createId(900_003);
export const TAG_ID = createId(900_004);

export const createField = (value, updatedAt) => ({ value, updatedAt });

export const editStory = (fields) => ({ type: 'story', id: STORY_ID, ...fields });

export const createStory = (fields) =>
  editStory({
    metadata: createField({ title: 'The Salt Road' }, 1),
    isDeleted: createField(false, 1),
    ...fields,
  });

/** A story with a higher index was opened more recently. */
export const createStories = (count, firstIndex = 0) =>
  Array.from({ length: count }, (_, offset) =>
    createStory({
      id: createId(firstIndex + offset),
      lastOpenedAt: createField(firstIndex + offset, 1),
    }),
  );

export const editStatus = (status, updatedAt) =>
  editStory({ status: createField({ status, finishedAt: null }, updatedAt) });

export const createProgress = (chapterIndex, offsetRatio, updatedAt, overriddenAt = 0) => ({
  type: 'progress',
  id: STORY_ID,
  position: createField(
    { chapterIndex, offsetRatio, overallPercent: 50, deviceId: 'device' },
    updatedAt,
  ),
  overriddenAt,
});

export const editHighlight = (fields) => ({
  type: 'highlight',
  id: HIGHLIGHT_ID,
  storyId: STORY_ID,
  ...fields,
});

export const createHighlight = (anchor) =>
  editHighlight({
    createdAt: 1,
    anchor: createField(
      { chapterIndex: 0, quote: 'salt', prefix: 'The ', suffix: ' road', ...anchor },
      1,
    ),
    color: createField('yellow', 1),
    isDeleted: createField(false, 1),
  });

export const editNote = (text, updatedAt, baseRevision) => ({
  type: 'note',
  id: NOTE_ID,
  storyId: STORY_ID,
  target: createField({ scope: 'story', chapterIndex: null, highlightId: null }, 1),
  body: createField(text, updatedAt),
  baseRevision,
});

export const createNote = (text) => ({ ...editNote(text, 1), isDeleted: createField(false, 1) });

export const createTag = (id = TAG_ID, name = 'comfort read', updatedAt = 1) => ({
  type: 'personalTag',
  id,
  name: createField(name, updatedAt),
  isDeleted: createField(false, updatedAt),
});

export const createLink = (personalTagId = TAG_ID, updatedAt = 1) => ({
  type: 'storyTag',
  id: `${STORY_ID}:${personalTagId}`,
  storyId: STORY_ID,
  personalTagId,
  isDeleted: createField(false, updatedAt),
});

export const createSession = (startedAt, minutes, wordsRead = 0) => ({
  type: 'session',
  id: createId(Math.floor(startedAt / 1000)),
  storyId: STORY_ID,
  session: createField({ startedAt, endedAt: startedAt + minutes * 60_000, wordsRead }, 1),
});

export const createTombstone = (record, updatedAt, details) => ({
  type: 'tombstone',
  recordType: record.type,
  id: record.id,
  storyId: record.type === 'story' ? record.id : (record.storyId ?? null),
  updatedAt,
  ...details,
});

export const restoreRecord = (change, updatedAt) => ({
  ...change,
  isDeleted: createField(false, updatedAt),
});

/** One record of every type, in the order of a pulled page. */
export const createAllRecords = () => [
  createStory(),
  createTag(),
  createLink(),
  createProgress(1, 0.5, 1),
  createHighlight(),
  createNote('A private note'),
  createSession(1_000_000, 10, 2_000),
];
