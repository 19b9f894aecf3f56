import type { ReadingStatus } from '@tuckleaf/domain';
import type { SyncedPosition } from '@tuckleaf/domain/reading';

import type { NonWorkPageKind } from '../archive/page-kind';
import type { WorkMetadata } from './requests';

export interface Overview {
  serverUrl: string | null;
  /** `null` when signed out. */
  email: string | null;
  /** The address that awaits its sign-in code. */
  pendingEmail: string | null;
  /** The account whose session the server ended. Its outbox waits for it to sign in again. */
  expiredAccount: { email: string; serverUrl: string } | null;
  isPaused: boolean;
  hasSyncFailed: boolean;
  /** The stories whose changes the next sync will send. */
  queuedStoryCount: number;
  /** The stories whose changes stay in this browser until the account has capacity. */
  refusedStoryCount: number;
}

/** `stopped`: by "Stop tracking". `removed`: another device took the story out of the account. */
export type StopReason = 'stopped' | 'removed';

/** Why the server has no capacity for a story's changes. */
export type RefusalReason = 'limit_reached' | 'account_full';

export interface StoryState {
  status: ReadingStatus;
  userRating: number | null;
  position: (SyncedPosition & { overallPercent: number }) | null;
}

export interface WorkState {
  story: StoryState | null;
  stopReason: StopReason | null;
  refusalReason: RefusalReason | null;
}

export interface OpenedWork extends WorkState {
  /** The reading time on the work's previous pages. */
  readingMs: number;
}

export interface ReadingResult extends WorkState {
  /** `false` while signed out, paused or stopped. The sender then discards what it has measured. */
  isAccepted: boolean;
  /** The status that reaching the end has just set. */
  endStatus: ReadingStatus | null;
}

export interface ListingLabel {
  workId: string;
  status: ReadingStatus;
  newChapterCount: number;
}

export interface WorkPageDescription {
  kind: 'work';
  metadata: WorkMetadata;
  /** The position on screen, or `null` if the page has no posted chapter. */
  position: SyncedPosition | null;
}

export type PageDescription = WorkPageDescription | { kind: NonWorkPageKind };

interface Replies {
  openListing: ListingLabel[];
  openWork: OpenedWork;
  recordReading: ReadingResult;
  getOverview: Overview;
  getWorkState: WorkState;
  describePage: PageDescription;
}

export type ReplyTo<Request extends { type: string }> = Request['type'] extends keyof Replies
  ? Replies[Request['type']]
  : unknown;
