import { toSyncedMetadata, type SyncedMetadata } from '@tuckleaf/api-client';
import { getStatusAfterUpdate, type CalendarDate } from '@tuckleaf/domain';
import type { ChapterCounts } from '@tuckleaf/domain/archive';

import type { WorkMetadata } from '../messages/requests';
import type { Account } from './database';
import { advanceStatus, issueTimestamp } from './story-edits';
import { findStoryChange, getCurrentStory, queueStoryFields, type StoryEntry } from './story-entry';

const DAY_MS = 86_400_000;

/** Queues the properties that `metadata` states, if any of them differs from the library's. */
function queueMetadata(entry: StoryEntry, account: Account, metadata: SyncedMetadata): void {
  const known = getCurrentStory(entry)?.metadata.value ?? {};
  const stated: SyncedMetadata = Object.fromEntries(
    Object.entries(metadata).filter(([, value]) => value !== undefined),
  );
  if (JSON.stringify({ ...known, ...stated }) === JSON.stringify(known)) return;

  const value = { ...findStoryChange(entry)?.metadata?.value, ...stated };
  queueStoryFields(entry, { metadata: { value, updatedAt: issueTimestamp(account) } });
  const hasNewChapters = (stated.chaptersPublished ?? 0) > (known.chaptersPublished ?? Infinity);
  advanceStatus(entry, account, (status) => getStatusAfterUpdate(status, hasNewChapters));
}

/** A page's date is in the time zone of the viewer's account, so it can be a day off the EPUB's. */
function reconcileUpdateDate(page: WorkMetadata, known: SyncedMetadata): CalendarDate | undefined {
  if (!page.updatedAt || !known.updatedAt) return page.updatedAt;
  const dayCount = (Date.parse(page.updatedAt) - Date.parse(known.updatedAt)) / DAY_MS;
  const hasSameChapters = page.chaptersPublished === known.chaptersPublished;
  return dayCount === -1 || (dayCount === 1 && hasSameChapters) ? known.updatedAt : page.updatedAt;
}

/** Queues what a work's page states, unless the page is an older copy, as in a long-open tab. */
export function applyPageMetadata(entry: StoryEntry, account: Account, page: WorkMetadata): void {
  const known = getCurrentStory(entry)?.metadata.value ?? {};
  const updatedAt = reconcileUpdateDate(page, known);
  const dateOrder = updatedAt && known.updatedAt ? updatedAt.localeCompare(known.updatedAt) : 0;
  if ((dateOrder || page.chaptersPublished - (known.chaptersPublished ?? 0)) < 0) return;

  // A page numbers a series by the works that the viewer may see. An EPUB has the true number.
  const series = page.series?.map(
    (item) => known.series?.find(({ name }) => name === item.name) ?? item,
  );
  queueMetadata(entry, account, toSyncedMetadata({ ...page, updatedAt, series }));
  entry.beforeListing = undefined;
}

/** Queues a listing's higher chapter count, so that the phone detects that its file is stale. */
export function applyListedCounts(
  entry: StoryEntry,
  account: Account,
  counts: ChapterCounts,
): void {
  const { chaptersPublished, updatedAt } = getCurrentStory(entry)?.metadata.value ?? {};
  if (chaptersPublished === undefined || counts.chaptersPublished <= chaptersPublished) return;
  entry.beforeListing = {
    chaptersPublished: getSeenChapterCount(entry) ?? chaptersPublished,
    updatedAt,
  };
  queueMetadata(entry, account, toSyncedMetadata(counts));
}

/** Returns the chapter count at the latest import, or the latest visit to the work's page. */
export function getSeenChapterCount(entry: StoryEntry): number | undefined {
  const known = getCurrentStory(entry)?.metadata.value;
  const { beforeListing } = entry;
  // A listing leaves the archive date alone, so another date means that a newer file was imported.
  return beforeListing && beforeListing.updatedAt === known?.updatedAt
    ? beforeListing.chaptersPublished
    : known?.chaptersPublished;
}
