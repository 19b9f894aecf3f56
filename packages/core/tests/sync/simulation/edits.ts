import { READING_STATUSES } from '@tuckleaf/domain';

import {
  deleteHighlight,
  deleteNote,
  listHighlights,
  listNotes,
  recolorHighlight,
  restoreAnnotations,
} from '../../../src/annotations';
import { setStoryStatus, setUserRating } from '../../../src/library';
import {
  addPersonalTag,
  deletePersonalTag,
  removePersonalTag,
  renamePersonalTag,
} from '../../../src/personal-tags';
import { findProgress } from '../../../src/progress';
import { excludeStories, findSyncAccount, includeStories } from '../../../src/sync';
import { highlightPassage, purgeStories, readToChapter, saveStoryNote } from '../../support/sync';

const TAG_NAMES = ['comfort', 'angst', 'reread'];

/** Each takes `{ device, story, random, textTracker }`. `textTracker` tracks the texts that must survive. */
const EDITS = {
  setStatus: ({ device, story, random }) =>
    setStoryStatus(device, [story.id], random.pickItem(READING_STATUSES)),
  setRating: ({ device, story, random }) =>
    setUserRating(device, story.id, random.nextInteger(0, 5)),
  addTag: ({ device, story, random }) =>
    addPersonalTag(device, [story.id], random.pickItem(TAG_NAMES)),
  addNote: ({ device, story, textTracker }) =>
    saveStoryNote(device, story.id, textTracker.createText(story.id)),
  excludeStory: ({ device, story }) => excludeStories(device, [story.id]),

  async includeStory({ device, story }) {
    if (await findSyncAccount(device.database)) await includeStories(device, [story.id]);
  },

  async editTag({ device, story, random }) {
    if (story.personalTagIds.length === 0) return;
    const tagId = random.pickItem(story.personalTagIds);
    await random.pickItem([
      () => removePersonalTag(device, [story.id], tagId),
      () => renamePersonalTag(device, tagId, random.pickItem(TAG_NAMES)),
      () => deletePersonalTag(device, tagId),
    ])();
  },

  async editNote({ device, story, random, textTracker }) {
    const notes = await listNotes(device.database, [story.id]);
    if (notes.length === 0) return;
    const note = random.pickItem(notes.sort((left, right) => left.body.localeCompare(right.body)));
    if (random.nextBoolean(0.7)) {
      textTracker.releaseText(note.body);
      await saveStoryNote(device, story.id, textTracker.createText(story.id), note.id);
      return;
    }
    const deleted = await deleteNote(device, note.id);
    if (random.nextBoolean()) await restoreAnnotations(device, deleted);
    else textTracker.releaseText(note.body);
  },

  async editHighlight({ device, story, random }) {
    const [highlight] = await listHighlights(device.database, [story.id]);
    if (!highlight) {
      if (story.currentVersionId) {
        await highlightPassage(device, story.id, random.nextInteger(0, 2));
      }
    } else if (random.nextBoolean(0.6)) {
      await recolorHighlight(device, highlight.id, random.pickItem(['green', 'blue', 'pink']));
    } else {
      await deleteHighlight(device, highlight.id);
    }
  },

  async savePosition({ device, story, random }) {
    if (!story.currentVersionId) return;
    const chapterIndex = random.nextInteger(0, 2);
    const progress = await findProgress(device.database, story.id);
    await readToChapter(device, story.id, chapterIndex + 1, {
      isOverride: chapterIndex < (progress?.chapterIndex ?? 0),
    });
  },

  async deleteStory({ device, story, textTracker }) {
    textTracker.releaseStory(story.id);
    await purgeStories(device, [story.id]);
  },
};

const WEIGHTS = {
  setStatus: 6,
  setRating: 6,
  addTag: 10,
  editTag: 10,
  addNote: 12,
  editNote: 30,
  editHighlight: 10,
  savePosition: 10,
  includeStory: 14,
  excludeStory: 3,
  deleteStory: 1,
};
const WEIGHTED_NAMES = Object.entries(WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

export function applyRandomEdit(input) {
  return EDITS[input.random.pickItem(WEIGHTED_NAMES)](input);
}

/** A text is released when a user who sees it replaces or deletes it, or deletes its story. */
export function createTextTracker() {
  const storyIdsByText = new Map();
  const deletedStoryIds = new Set();
  let textCount = 0;
  return {
    createText(storyId) {
      const text = `text ${(textCount += 1)}`;
      storyIdsByText.set(text, storyId);
      return text;
    },
    releaseText: (text) => storyIdsByText.delete(text),
    releaseStory: (storyId) => deletedStoryIds.add(storyId),
    listRequiredTexts: () =>
      [...storyIdsByText]
        .filter(([, storyId]) => !deletedStoryIds.has(storyId))
        .map(([text]) => text),
  };
}
