import type { SqlReader } from '../database/database';

export interface NextSeriesPart {
  storyId: string;
  title: string;
  seriesName: string;
  part: number;
  hasFile: boolean;
  /** The library lacks a part between the story that was read and this one. */
  isAfterGap: boolean;
}

type NextPartRow = Omit<NextSeriesPart, 'hasFile' | 'isAfterGap'> & {
  currentVersionId: string | null;
  previousPart: number;
};

/** For each series of `storyId`, returns the nearest later part that is in the library. */
export async function listNextSeriesParts(
  reader: SqlReader,
  storyId: string,
): Promise<NextSeriesPart[]> {
  // With a single min(), SQLite takes the other columns from the row that has the minimum.
  const rows = await reader.query<NextPartRow>(
    `SELECT later.id AS storyId, later.title, later.current_version_id AS currentVersionId,
       tag.name AS seriesName, link.series_part AS previousPart,
       min(later_link.series_part) AS part
     FROM story
     JOIN story_tag AS link ON link.story_key = story.key AND link.tag_kind = 'series'
     JOIN tag ON tag.id = link.tag_id
     JOIN story_tag AS later_link
       ON later_link.tag_id = link.tag_id AND later_link.series_part > link.series_part
     JOIN story AS later ON later.key = later_link.story_key AND later.deleted_at IS NULL
     WHERE story.id = ? GROUP BY link.tag_id ORDER BY link.position`,
    [storyId],
  );
  return rows.map(({ currentVersionId, previousPart, ...fields }) => ({
    ...fields,
    hasFile: currentVersionId !== null,
    isAfterGap: fields.part > previousPart + 1,
  }));
}
