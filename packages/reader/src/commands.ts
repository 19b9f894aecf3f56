import type { Segment, TextDirection } from '@tuckleaf/domain';
import type { NameReplacement } from '@tuckleaf/domain/name-replacement';

import type { DisplaySettings } from './display-settings';
import type {
  DisplayedHighlight,
  SectionRange,
  SegmentAddress,
  TextPosition,
  TurnDirection,
} from './positions';

/** The space at each edge that stays free of text, in points. */
export interface ReaderInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The user's settings together with the device state that affects the display. */
export interface Presentation extends DisplaySettings {
  textScale: number;
  insets: ReaderInsets;
  isMotionReduced: boolean;
  isScreenReaderEnabled: boolean;
}

export interface StoryDescription {
  sectionCount: number;
  /** The end of the last chapter's text. Back matter can follow it. */
  endPosition: TextPosition;
  languageTag: string;
  direction: TextDirection;
}

export interface SegmentData extends Segment, SegmentAddress {
  segmentCount: number;
  sectionTextLength: number;
}

/** The state of a horizontal swipe, in points from the top left of the document. */
export interface Swipe {
  x: number;
  y: number;
  translationX: number;
  /** In points per second. */
  velocityX: number;
}

/** A command that sets state. The latest of each type is sent again to a reloaded document. */
export type StateCommand =
  | { type: 'setPresentation'; presentation: Presentation }
  | { type: 'setHighlights'; highlights: readonly DisplayedHighlight[] }
  | { type: 'setTransientMark'; range: SectionRange | null }
  | { type: 'setNameReplacements'; replacements: readonly NameReplacement[] };

export type ActionCommand =
  | { type: 'goTo'; position: TextPosition }
  | { type: 'goToLinkTarget'; address: SegmentAddress; anchor: string | null }
  | { type: 'revealRange'; range: SectionRange }
  | { type: 'turnPage'; direction: TurnDirection }
  | { type: 'moveSwipe'; swipe: Swipe }
  | { type: 'endSwipe'; swipe: Swipe; isCancelled: boolean }
  | { type: 'clearSelection' }
  | { type: 'focusText' };

/** A message from the app to the reader document. */
export type ReaderCommand =
  | StateCommand
  | ActionCommand
  | { type: 'open'; story: StoryDescription; position: TextPosition }
  | { type: 'provideSegment'; requestId: number; segment: SegmentData | null }
  | { type: 'provideImage'; requestId: number; uri: string | null };
