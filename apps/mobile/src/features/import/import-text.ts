import {
  IMPORT_ERROR_MESSAGES,
  type ImportCounts,
  type ImportDetails,
  type ImportJob,
  type ImportProgress,
} from '@tuckleaf/core/imports';
import { describeChange, describeHighlightCounts } from '@tuckleaf/domain/changes';
import { formatCompactNumber, formatNumber } from '@tuckleaf/domain/format';

const NO_BREAK_SPACE = '\u00a0';
const SUMMARY_CATEGORIES = ['New', 'Updated', 'Unchanged', 'Failed'] as const;

const joinParts = (parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

export function describeProgress({ finishedCount, totalCount }: ImportProgress): string {
  return `Importing ${formatNumber(finishedCount + 1)} of ${formatNumber(totalCount)}`;
}

/** Returns `''` if no job has finished. */
export function describeCounts(counts: ImportCounts): string {
  return joinParts(
    SUMMARY_CATEGORIES.map(
      (category) =>
        counts[category] > 0 &&
        `${formatNumber(counts[category])}${NO_BREAK_SPACE}${category.toLowerCase()}`,
    ),
  );
}

function describeDetails(details: ImportDetails, story: NonNullable<ImportJob['story']>): string {
  switch (details.type) {
    case 'created':
      return joinParts([story.fandom, `${formatCompactNumber(story.words)}${NO_BREAK_SPACE}words`]);
    case 'attached':
      return 'File added to this device';
    case 'activated':
      return joinParts([
        details.change.isOlderCopy && 'Older copy',
        describeChange(details.change),
        describeHighlightCounts(details),
      ]);
    case 'storedOnly':
      return 'Older copy, kept under Versions';
    case 'duplicate':
      return details.isCurrent ? 'Already in your library' : 'Already kept under Versions';
    case 'repaired':
      return 'Missing file restored';
    case 'undeleted':
      return 'Back in your library';
  }
}

/** Says what an import did, why it failed, or that it has yet to finish. */
export function describeJob({ error, details, story }: ImportJob): string {
  if (error !== null) return IMPORT_ERROR_MESSAGES[error];
  return details && story ? describeDetails(details, story) : 'In the queue';
}

function describeIncomingFile(job: ImportJob): string {
  if (job.story === null) return `${job.fileName}: ${describeJob(job)}`;
  const title = `“${job.story.title}”`;
  if (job.outcome === 'New') return `Added ${title} to your library`;
  return `${job.outcome === 'Updated' ? `Updated ${title}` : title}: ${describeJob(job)}`;
}

export function describeIncomingFiles(jobs: readonly ImportJob[]): string {
  if (jobs.length === 1 && jobs[0]) return describeIncomingFile(jobs[0]);
  const counts: ImportCounts = { New: 0, Updated: 0, Unchanged: 0, Failed: 0, Waiting: 0 };
  for (const { outcome } of jobs) counts[outcome ?? 'Failed'] += 1;
  return `Import finished: ${describeCounts(counts)}`;
}
