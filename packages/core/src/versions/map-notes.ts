import type { ChapterFingerprint, Note } from '@tuckleaf/domain';

import type { StoryOrigins } from './origin-repository';
import { isTextMatch, type VersionTransition } from './version-transition';

interface NotePlacement extends Pick<Note, 'orphaned'> {
  chapterIndex: number;
  /** Set while the next version lacks the text that the note was written on. */
  originChapter?: ChapterFingerprint;
}

function anchorNote(
  { previous, next, successors, findChapterByText }: VersionTransition,
  { chapterIndex, orphaned, originChapter }: NotePlacement,
): NotePlacement {
  const returnedChapter = originChapter && findChapterByText(originChapter);
  if (returnedChapter) return { chapterIndex: returnedChapter.index, orphaned: false };
  if (originChapter && orphaned) return { chapterIndex, orphaned, originChapter };

  const previousChapter = previous?.chapters[chapterIndex];
  // Written on another device for a chapter that this one never had: the index is all there is.
  if (!previousChapter) {
    return { chapterIndex, orphaned: chapterIndex >= next.chapters.length, originChapter };
  }

  const successor = successors.get(chapterIndex);
  // A chapter that was merged into another has no successor, but its text is still there.
  const chapter = successor?.chapter ?? findChapterByText(previousChapter);
  return {
    chapterIndex: chapter?.index ?? chapterIndex,
    orphaned: !chapter,
    originChapter: originChapter ?? (isTextMatch(successor) ? undefined : previousChapter),
  };
}

/** Moves each chapter note with its chapter, and returns the origins that are needed afterwards. */
export function mapNotes(
  transition: VersionTransition,
  notes: readonly Note[],
  origins: StoryOrigins['notesById'],
): { notes: Note[]; origins: StoryOrigins['notesById'] } {
  const nextOrigins: StoryOrigins['notesById'] = {};
  const nextNotes = notes.map((note) => {
    if (note.scope !== 'chapter' || note.chapterIndex === null) return note;
    const origin = origins[note.id];
    const { chapterIndex, orphaned, originChapter } = anchorNote(transition, {
      chapterIndex: note.chapterIndex,
      orphaned: note.orphaned,
      originChapter: origin?.substituteIndex === note.chapterIndex ? origin.chapter : undefined,
    });
    if (originChapter) {
      nextOrigins[note.id] = { chapter: originChapter, substituteIndex: chapterIndex };
    }
    return { ...note, chapterIndex, orphaned };
  });
  return { notes: nextNotes, origins: nextOrigins };
}
