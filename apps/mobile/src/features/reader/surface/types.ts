import type { NameReplacement } from '@tuckleaf/domain/name-replacement';
import type {
  DisplayedHighlight,
  DisplaySettings,
  ReaderContent,
  ReaderListeners,
  SectionRange,
  TextPosition,
  TurnDirection,
} from '@tuckleaf/reader';
import type { Ref } from 'react';

export interface ReaderSurfaceHandle {
  goTo(position: TextPosition): void;
  /** Moves only if the start of `range`, or in scroll mode any part of it, is not visible. */
  revealRange(range: SectionRange): void;
  /** In scroll mode, moves by one screen. */
  turnPage(direction: TurnDirection): void;
  clearSelection(): void;
  /** Returns a screen reader's focus to the passage that it left. */
  focusText(): void;
}

export interface ReaderSurfaceProps extends ReaderListeners {
  ref?: Ref<ReaderSurfaceHandle>;
  /** Read once, on mount, as `initialPosition` is. */
  content: ReaderContent;
  initialPosition: TextPosition;
  settings: DisplaySettings;
  highlights: readonly DisplayedHighlight[];
  /** A search hit, or the sentence being read aloud. */
  transientMark?: SectionRange | null;
  nameReplacements?: readonly NameReplacement[];
  isMotionReduced: boolean;
  /** Forces scroll mode. */
  isScreenReaderEnabled: boolean;
}
