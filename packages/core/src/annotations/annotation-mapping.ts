import type { Note } from '@tuckleaf/domain';
import type { Annotations } from '@tuckleaf/domain/reading';

import type { VersionMapper } from '../versions';

export function mapNote(mapper: VersionMapper, note: Note): Note {
  if (note.chapterIndex === null || note.orphaned) return note;
  const chapterIndex = mapper.mapChapterIndex(note.chapterIndex);
  return chapterIndex === null ? { ...note, orphaned: true } : { ...note, chapterIndex };
}

export async function mapAnnotations(
  mapper: VersionMapper,
  annotations: Annotations,
): Promise<Annotations> {
  return {
    highlights: await mapper.mapHighlights(annotations.highlights),
    notes: annotations.notes.map((note) => mapNote(mapper, note)),
  };
}
