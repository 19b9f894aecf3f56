import type { ReportProgress } from './task';

const STORIES_START_LINE = '"stories":[';
const STORIES_END_LINE = ']}';

/** Returns `undefined`, which is no JSON value, for a syntax error. */
function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Parses JSON that has one line for each story, as `writeExport` lays it out, in time slices. One
 * `JSON.parse` of a large library would block the thread. Returns `null` for any other text.
 */
export async function parseStoryLines(
  lines: readonly string[],
  reportProgress: ReportProgress,
): Promise<object | null> {
  const startIndex = lines.indexOf(STORIES_START_LINE) + 1;
  if (startIndex === 0 || lines.at(-2) !== STORIES_END_LINE || lines.at(-1) !== '') return null;
  const header = tryParseJson(lines.slice(0, startIndex).join('\n') + STORIES_END_LINE);
  if (!header) return null;

  const storyLines = lines.slice(startIndex, -2);
  const stories: unknown[] = [];
  for (const line of storyLines) {
    const isLast = stories.length === storyLines.length - 1;
    if (!isLast && !line.endsWith(',')) return null;
    const story = tryParseJson(isLast ? line : line.slice(0, -1));
    if (story === undefined) return null;
    stories.push(story);
    await reportProgress('readingRecords', 0, 0);
  }
  return { ...header, stories };
}
