import type { Story } from '@tuckleaf/domain';
import { openStoredEpub } from '@tuckleaf/epub';

import type { CoreContext } from '../src';
import { IMPORT_ERROR_MESSAGES } from '../src/imports';
import { findStory } from '../src/stories';
import { findVersionDetails, listVersions } from '../src/versions';
import { importPaths } from './import-paths';

/** Reads the chapters of a version from its stored file, as the Reader does. */
async function readChapters(context: CoreContext, versionId: string) {
  const version = await findVersionDetails(context.database, versionId);
  if (version === null) throw new Error(`versionId ${versionId} does not exist`);
  const bytes = await context.libraryFiles.readBytes(version.filePath);
  const epub = await openStoredEpub(bytes, version.outline);

  const chapters = [];
  for (const [sectionIndex, { kind, title, words }] of version.sections.entries()) {
    if (kind !== 'chapter') continue;
    const { text } = await epub.prepareSection(sectionIndex);
    chapters.push({ title, words, text });
  }
  return chapters;
}

function describeStory(story: Story) {
  const [firstSeries] = story.series;
  return { ...story, seriesName: firstSeries?.name ?? null, seriesPart: firstSeries?.part ?? null };
}

/** Imports `filePath` as a pick of its own, and reports its story as the library then holds it. */
export async function inspectFile(
  context: CoreContext,
  filePath: string,
  { includeText }: { includeText: boolean },
) {
  const [job] = await importPaths(context, [filePath]);
  const story = job?.storyId ? await findStory(context.database, job.storyId) : null;
  const versions = story ? await listVersions(context.database, [story.id]) : [];
  const currentVersion = versions.find((version) => version.isCurrent);

  const report = {
    outcome: job?.outcome ?? 'Failed',
    error: job?.error ? IMPORT_ERROR_MESSAGES[job.error] : null,
    story: story && describeStory(story),
    chapterCount: currentVersion?.chapterCount ?? 0,
    versionCount: versions.length,
  };
  if (!includeText) return report;
  return {
    ...report,
    chapters: currentVersion ? await readChapters(context, currentVersion.id) : [],
  };
}
