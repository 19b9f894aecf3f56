import { listHighlights } from '../annotations/highlight-repository';
import { listNotes } from '../annotations/note-repository';
import type { SqlReader } from '../database/database';
import { groupByStory } from '../group-by';
import { listNameReplacements } from '../name-replacements';
import { listProgress } from '../progress';
import { listSessions } from '../sessions/session-repository';
import { listStoriesByIds } from '../stories';
import { originsSchema, type ExportedStory, type ExportedVersion } from './export-format';
import { listOriginRows, listPersonalTagNames, listVersionRows } from './export-repository';

function omitStoryId<Row extends { storyId: string }>({ storyId, ...record }: Row) {
  return record;
}

/** Reads every record of `storyIds` in a fixed number of statements, ordered by story id. */
export async function readExportedStories(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<ExportedStory[]> {
  const stories = await listStoriesByIds(reader, storyIds);
  const getTags = groupByStory(await listPersonalTagNames(reader, storyIds));
  const getProgress = groupByStory(await listProgress(reader, storyIds));
  const getHighlights = groupByStory(await listHighlights(reader, storyIds));
  const getNotes = groupByStory(await listNotes(reader, storyIds));
  const getSessions = groupByStory(await listSessions(reader, storyIds));
  const getReplacements = groupByStory(await listNameReplacements(reader, storyIds));
  const getVersions = groupByStory(await listVersionRows(reader, storyIds));
  const getOrigins = groupByStory(await listOriginRows(reader, storyIds));

  stories.sort((left, right) => (left.id < right.id ? -1 : 1));
  return stories.map(({ currentVersionId, personalTagIds, syncEnabled, ...story }) => {
    const [progress] = getProgress(story.id);
    const [origins] = getOrigins(story.id);
    return {
      ...story,
      personalTags: getTags(story.id).map((tag) => tag.name),
      progress: progress ? omitStoryId(progress) : null,
      highlights: getHighlights(story.id).map(omitStoryId),
      notes: getNotes(story.id).map(omitStoryId),
      sessions: getSessions(story.id).map(omitStoryId),
      nameReplacements: getReplacements(story.id).map(omitStoryId),
      versions: getVersions(story.id).map(({ json }) => JSON.parse(json) as ExportedVersion),
      origins: origins ? originsSchema.parse(JSON.parse(origins.json)) : null,
    };
  });
}
