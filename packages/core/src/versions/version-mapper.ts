import type { Highlight, Note } from '@tuckleaf/domain';
import {
  measureProgress,
  type ChapterPosition,
  type MeasuredPosition,
} from '@tuckleaf/domain/reading';

import type { CoreContext } from '../context';
import { loadVersion } from './loaded-version';
import { mapHighlights } from './map-highlights';
import { mapNotes } from './map-notes';
import { mapPosition } from './map-position';
import type { PositionOrigin } from './origin-repository';
import { createTransition } from './version-transition';

/** Translates locations from one version of a story to another. */
export interface VersionMapper {
  /** For removed text, returns the nearest position and an `origin` for `savePositionOrigin`. */
  mapPosition(
    position: ChapterPosition,
  ): Promise<MeasuredPosition & { origin: PositionOrigin | null }>;
  /** Pass the `origins` of new notes to `saveNoteOrigins`. */
  mapNotes(notes: readonly Note[]): ReturnType<typeof mapNotes>;
  /** Returns an orphaned highlight if its passage is not in the other version. */
  mapHighlight(highlight: Highlight): Promise<Highlight>;
  mapHighlights(highlights: readonly Highlight[]): Promise<Highlight[]>;
}

/** For a Reader that stays open on one version after another has become current. */
export async function openVersionMapper(
  { database, libraryFiles }: CoreContext,
  fromVersionId: string,
  toVersionId: string,
): Promise<VersionMapper> {
  const transition = await createTransition(
    await loadVersion(database, libraryFiles, fromVersionId),
    await loadVersion(database, libraryFiles, toVersionId),
  );

  return {
    async mapPosition(position) {
      const mapped = await mapPosition(transition, position);
      return {
        ...measureProgress(transition.next.sections, mapped.position),
        origin: mapped.origin,
      };
    },
    mapNotes: (notes) => mapNotes(transition, notes, {}),
    async mapHighlight(highlight) {
      const [mappedHighlight = highlight] = await mapHighlights(transition, [highlight]);
      return mappedHighlight;
    },
    mapHighlights: (highlights) => mapHighlights(transition, highlights),
  };
}
