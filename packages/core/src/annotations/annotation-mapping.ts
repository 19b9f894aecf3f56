import type { Annotations } from '@tuckleaf/domain/reading';

import { writeInCurrentVersion, type VersionReference } from '../content';
import type { CoreContext } from '../context';
import type { Transaction } from '../database/database';
import { saveNoteOrigins, type StoryOrigins, type VersionMapper } from '../versions';

interface MappedAnnotations {
  annotations: Annotations;
  /** Lets a note whose chapter was removed return to it in a later version. */
  noteOrigins?: StoryOrigins['notesById'];
}

export async function mapAnnotations(
  mapper: VersionMapper,
  { highlights, notes }: Annotations,
): Promise<MappedAnnotations> {
  // The `chapterIndex` of an orphan does not refer to the version that is mapped from.
  const orphans = notes.filter((note) => note.orphaned);
  const mapped = mapper.mapNotes(notes.filter((note) => !note.orphaned));
  return {
    annotations: {
      highlights: await mapper.mapHighlights(highlights),
      notes: [...mapped.notes, ...orphans],
    },
    noteOrigins: mapped.origins,
  };
}

/** Calls `writeMapped` with `annotations` of `source` as they are in the current version. */
export function writeMappedAnnotations(
  context: CoreContext,
  source: VersionReference,
  annotations: Annotations,
  writeMapped: (transaction: Transaction, annotations: Annotations) => Promise<void>,
): Promise<void> {
  const value: MappedAnnotations = { annotations };
  return writeInCurrentVersion(context, source, {
    value,
    mapValue: (mapper) => mapAnnotations(mapper, annotations),
    async writeValue(transaction, mapped) {
      await writeMapped(transaction, mapped.annotations);
      if (mapped.noteOrigins) {
        await saveNoteOrigins(transaction, source.storyId, mapped.noteOrigins);
      }
    },
  });
}
