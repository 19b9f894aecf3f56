import type { Annotations } from '@tuckleaf/domain/reading';

import { findMapperFromCurrentVersion, type VersionReference } from '../content';
import type { CoreContext } from '../context';
import { mapAnnotations } from './annotation-mapping';
import { listHighlights } from './highlight-repository';
import { listNotes } from './note-repository';

/** Returns a story's annotations with the chapter indexes and offsets that they have in `version`. */
export async function listAnnotationsInVersion(
  context: CoreContext,
  version: VersionReference,
): Promise<Annotations> {
  // Queries that are issued together run consecutively, so no update commits between them.
  const [highlights, notes, mapper] = await Promise.all([
    listHighlights(context.database, [version.storyId]),
    listNotes(context.database, [version.storyId]),
    findMapperFromCurrentVersion(context, version),
  ]);
  const stored = { highlights, notes };
  return mapper ? (await mapAnnotations(mapper, stored)).annotations : stored;
}
