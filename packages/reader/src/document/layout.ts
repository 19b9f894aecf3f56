import type { ReaderLocation } from '../events';
import type { TurnDirection } from '../positions';
import type { Swipe } from '../commands';
import type { Point } from './content/points';
import { compareAddresses } from './content/segment-view';

export type MoveCause = ReaderLocation['cause'];

/** What is on the screen. */
export interface Viewport {
  /** The passage being read. Only navigation changes it, so relayouts cannot make it drift. */
  anchor: Point;
  start: Point;
  /** Just after the last visible content. */
  end: Point;
  page: ReaderLocation['page'];
}

export interface LayoutOptions {
  sectionCount: number;
  isRightToLeft: boolean;
  isMotionReduced: () => boolean;
  onMove: (viewport: Viewport, cause: MoveCause) => void;
  /** A turn found nothing more in `direction`. */
  onBlockedTurn: (direction: TurnDirection) => void;
}

/** One way to arrange segments on the screen. Its asynchronous methods must not overlap. */
export interface Layout {
  goTo(anchor: Point, cause: MoveCause): Promise<void>;
  /** Discards every measurement and displays `anchor` again. */
  reflow(anchor: Point): Promise<void>;
  turnPage(direction: TurnDirection): Promise<void>;
  moveSwipe?(swipe: Swipe): Promise<void>;
  endSwipe?(swipe: Swipe, isCancelled: boolean): Promise<void>;
  dispose(): void;
}

function comparePoints(a: Point, b: Point): number {
  return compareAddresses(a, b) || a.contentOffset - b.contentOffset;
}

export function isPointVisible(point: Point, { start, end }: Viewport): boolean {
  return comparePoints(start, point) <= 0 && comparePoints(point, end) < 0;
}
