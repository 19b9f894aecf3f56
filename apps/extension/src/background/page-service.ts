import type { Timestamp } from '@tuckleaf/domain';
import { SESSION_IDLE_TIMEOUT_MS } from '@tuckleaf/domain/reading';

import type { ListingLabel, OpenedWork, ReadingResult } from '../messages/replies';
import type { ListedWork, ReadingReport, WorkMetadata } from '../messages/requests';
import { TRACKING_THRESHOLD_MS } from '../reading/threshold';
import { CURRENT, loadSettings, type Database } from './database';
import { loadWorkEntry, updateWorkEntry } from './library';
import { applyListedCounts, applyPageMetadata, getSeenChapterCount } from './metadata-edits';
import { applyReadingReport } from './reading-edits';
import { createEntry, getCurrentStory, toWorkState, type StoryEntry } from './story-entry';

/** Decides what the archive's pages may add to the library. */
export function createPageService(database: Database) {
  /** Lets short chapters add up to the threshold. It is in memory, so a glance leaves no trace. */
  const recentReading = new Map<string, { readingMs: number; reportedAt: Timestamp }>();

  async function isSignedIn(): Promise<boolean> {
    return (await database.get('session', CURRENT)) !== undefined;
  }

  async function isRecordingEnabled(): Promise<boolean> {
    const { isPaused } = await loadSettings(database);
    return !isPaused && isSignedIn();
  }

  /** The library of an ended session is kept for its next sign-in, and no page shows it. */
  async function loadVisibleEntry(workId: string): Promise<StoryEntry> {
    const entry = await loadWorkEntry(database, workId);
    return (await isSignedIn()) ? entry : createEntry(entry.storyId);
  }

  function getRecentReadingMs(workId: string): number {
    const recent = recentReading.get(workId);
    return recent && Date.now() - recent.reportedAt < SESSION_IDLE_TIMEOUT_MS
      ? recent.readingMs
      : 0;
  }

  async function labelWork(
    { workId, chapterCounts }: ListedWork,
    canRecord: boolean,
  ): Promise<ListingLabel | null> {
    const entry = await loadVisibleEntry(workId);
    const story = getCurrentStory(entry);
    if (!story) return null;

    const listedCount = chapterCounts?.chaptersPublished ?? 0;
    const newChapterCount = Math.max(listedCount - (getSeenChapterCount(entry) ?? listedCount), 0);
    if (chapterCounts && newChapterCount > 0 && canRecord && !entry.stopReason) {
      await updateWorkEntry(database, workId, (stored, account) =>
        applyListedCounts(stored, account, chapterCounts),
      );
    }
    return { workId, status: story.status.value.status, newChapterCount };
  }

  return {
    async openListing(works: ListedWork[]): Promise<ListingLabel[]> {
      const canRecord = await isRecordingEnabled();
      const labels = await Promise.all(works.map((work) => labelWork(work, canRecord)));
      return labels.filter((label) => label !== null);
    },

    /** Refreshes the metadata of a work that is already in the library. It adds none. */
    async openWork(metadata: WorkMetadata): Promise<OpenedWork> {
      const workId = metadata.sourceWorkId;
      if (await isRecordingEnabled()) {
        await updateWorkEntry(database, workId, (entry, account) => {
          if (getCurrentStory(entry) && !entry.stopReason) {
            applyPageMetadata(entry, account, metadata);
          }
        });
      }
      const state = toWorkState(await loadVisibleEntry(workId));
      return { ...state, readingMs: getRecentReadingMs(workId) };
    },

    async recordReading(metadata: WorkMetadata, report: ReadingReport): Promise<ReadingResult> {
      const workId = metadata.sourceWorkId;
      const canRecord = await isRecordingEnabled();
      const outcome = await updateWorkEntry(database, workId, (entry, account) => {
        if (!canRecord || entry.stopReason) return undefined;
        recentReading.set(workId, { readingMs: report.readingMs, reportedAt: Date.now() });
        const isBelowThreshold = report.readingMs < TRACKING_THRESHOLD_MS;
        return {
          endStatus: isBelowThreshold ? null : applyReadingReport(entry, account, metadata, report),
        };
      });
      const state = toWorkState(await loadVisibleEntry(workId));
      return { ...state, isAccepted: outcome !== undefined, endStatus: outcome?.endStatus ?? null };
    },
  };
}
