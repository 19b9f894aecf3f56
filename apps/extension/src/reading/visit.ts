import type { Timestamp } from '@tuckleaf/domain';
import {
  extendSession,
  isFurther,
  isSessionExpired,
  startSession,
  type ActiveSession,
  type MeasuredPosition,
} from '@tuckleaf/domain/reading';
import { v4 as createUuid } from 'uuid';

import type { ReadingReport } from '../messages/requests';
import { TRACKING_THRESHOLD_MS } from './threshold';

export const SAMPLE_INTERVAL_MS = 1_000;
/** Scrolling further than this between two samples skips text. */
const MAX_SCREENS_PER_SAMPLE = 2;
/** How long the text must stay on screen after a jump before its position counts as read. */
const SETTLE_DURATION_MS = 5_000;

export interface TextLocation extends MeasuredPosition {
  /** The number of the work's words before the position. */
  wordOffset: number;
}

export interface ViewportSample {
  /** The first character that has not scrolled out of the viewport. */
  top: TextLocation;
  /** The end of the page's text, if it is in or above the viewport. */
  end: TextLocation | null;
  isTextVisible: boolean;
  /** The viewport is within one screen of where the extension scrolled it. */
  isResumed: boolean;
  /** The scroll position, in viewport heights. */
  scrolledScreens: number;
}

/** Turns the samples of one visit to a page into reading time, a position and a session. */
export class Visit {
  private previousSample: ViewportSample | undefined;
  private msSinceJump = 0;
  /** After a jump to the end notes or the comments, which can leave the last lines on screen. */
  private hasSkippedToEnd = false;
  private unsentPosition: TextLocation | undefined;
  private isOverride = false;
  private session: (ActiveSession & { id: string }) | undefined;

  constructor(
    private readonly openedAt: Timestamp,
    private readingMs = 0,
  ) {}

  /** Call it every `SAMPLE_INTERVAL_MS` while the page is visible. */
  addSample(sample: ViewportSample, now: Timestamp): void {
    const previous = this.previousSample;
    this.previousSample = sample;
    const distance = previous ? sample.scrolledScreens - previous.scrolledScreens : Infinity;
    const isJump = Math.abs(distance) > MAX_SCREENS_PER_SAMPLE;
    if (isJump) this.msSinceJump = 0;

    const isAtEnd = sample.end !== null && sample.top.textOffset > 0;
    this.hasSkippedToEnd = isAtEnd && !sample.isResumed && (isJump || this.hasSkippedToEnd);
    if (this.hasSkippedToEnd) return;

    const isLeavingText = !isJump && previous?.isTextVisible === true;
    if (!sample.isTextVisible && !isLeavingText) return;
    this.readingMs = Math.min(this.readingMs + SAMPLE_INTERVAL_MS, TRACKING_THRESHOLD_MS);
    this.msSinceJump += SAMPLE_INTERVAL_MS;

    // The end is reached by scrolling down to it, or by having the whole text on screen.
    const canReachEnd = (distance > 0 && !isJump) || sample.top.textOffset === 0;
    const location = (canReachEnd && sample.end) || sample.top;
    if (distance !== 0) this.recordActivity(location.wordOffset, isJump, now);

    const isSettled = this.msSinceJump >= SETTLE_DURATION_MS;
    const isNewLocation = distance !== 0 || this.msSinceJump === SETTLE_DURATION_MS;
    const isFurthest = !this.unsentPosition || isFurther(location, this.unsentPosition);
    if (isSettled && isNewLocation && isFurthest) this.unsentPosition = location;
  }

  /** Takes the position on screen at the user's request, without waiting for the threshold. */
  confirmPosition({ top }: ViewportSample, isOverride: boolean): void {
    this.readingMs = TRACKING_THRESHOLD_MS;
    this.unsentPosition = top;
    this.isOverride = isOverride;
  }

  /** A position is reported once, so that an idle tab cannot undo a re-read on another device. */
  takeReport(): ReadingReport {
    const { openedAt, readingMs, unsentPosition: position, isOverride, session } = this;
    if (readingMs >= TRACKING_THRESHOLD_MS) {
      this.unsentPosition = undefined;
      this.isOverride = false;
    }
    const hasDuration = session !== undefined && session.endedAt > session.startedAt;
    return {
      openedAt,
      readingMs,
      position,
      isOverride,
      session: hasDuration ? { ...session, wordsRead: Math.round(session.wordsRead) } : undefined,
    };
  }

  /** Ends the session, for a page that is hidden or closed, and returns its last report. */
  takeFinalReport(now: Timestamp): ReadingReport {
    if (
      this.session &&
      this.previousSample?.isTextVisible &&
      !isSessionExpired(this.session, now)
    ) {
      this.session.endedAt = now;
    }
    const report = this.takeReport();
    this.session = undefined;
    return report;
  }

  private recordActivity(wordOffset: number, isJump: boolean, occurredAt: Timestamp): void {
    const { session } = this;
    this.session =
      session && !isSessionExpired(session, occurredAt)
        ? { id: session.id, ...extendSession(session, { occurredAt, wordOffset, isJump }) }
        : { id: createUuid(), ...startSession(occurredAt, wordOffset) };
  }
}
